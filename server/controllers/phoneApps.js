import { APP_LINK_PATHS, PRIVACY_POLICY_PATH } from "@fornovia/domain/appLinks.js";
import { Router } from "express";
import { notFound } from "../errors.js";
import { policyPage } from "../services/privacy/policyPage.js";

const appleAssociation = ({ appId, appleTeamId }) =>
  appleTeamId && {
    applinks: {
      details: [
        {
          appIDs: [`${appleTeamId}.${appId}`],
          components: APP_LINK_PATHS.flatMap((path) => [{ "/": path }, { "/": `${path}/*` }]),
        },
      ],
    },
  };

// Android takes the paths from the app's manifest.
const androidAssociation = ({ appId, androidFingerprints }) =>
  androidFingerprints && [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: appId,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];

const publish = (file) => (_request, response) => {
  if (!file) throw notFound("file");
  response.json(file);
};

/** What Apple and Google look for here: leave for the app to open our links, and a privacy policy. */
export const phoneAppsController = ({ config, repo }) =>
  Router()
    .get("/.well-known/apple-app-site-association", publish(appleAssociation(config)))
    .get("/.well-known/assetlinks.json", publish(androidAssociation(config)))
    .get(PRIVACY_POLICY_PATH, (_request, response) => {
      response.set("Cache-Control", "no-cache").send(policyPage(repo.settings.read(), config));
    });
