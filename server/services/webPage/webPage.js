import { hash } from "node:crypto";
import { ICON_SIZES, LINK_PREVIEW_SIZE, copiesOf } from "@fornovia/domain/catalog/photos.js";
import { publicSettings } from "@fornovia/domain/catalog/settings.js";
import escape from "escape-html";
import Mustache from "mustache";
import { INK } from "../ink.js";

const OVEN_TRUCK = { smallIcon: "/icon.png", icon: "/icon-large.png", preview: "/preview.png" };

const markOf = ({ logoUrl }) => (logoUrl ? copiesOf(logoUrl) : OVEN_TRUCK);

/** The built page with the caterer's words and pictures, in its head and in its still of Home. */
export function fillPage(template, settings, { publicUrl }) {
  const shown = publicSettings(settings);
  const [logo, hero] = [shown.logoUrl, shown.heroPhotoUrl].map((url) => url && copiesOf(url));
  const view = {
    ...shown,
    logo,
    hero,
    title: `${shown.businessName} · ${shown.headline.replace(/\s+/g, " ")}`,
    icons: markOf(shown),
    preview: { ...LINK_PREVIEW_SIZE, url: publicUrl + (hero ?? markOf(shown)).preview },
    settingsJson: JSON.stringify(shown),
  };
  return Mustache.render(template, view, {}, { escape });
}

/** Taken before anyone's words are in the page, so that only the build's own scripts can run. */
export const scriptPolicyFor = (template) =>
  [
    "script-src 'self'",
    ...Array.from(
      template.matchAll(/<script>(.*?)<\/script>/gs),
      ([, code]) => `'sha256-${hash("sha256", code, "base64")}'`,
    ),
  ].join(" ");

/** What a phone needs to add the web app to its home screen. */
export const manifestFor = (settings) => ({
  name: settings.businessName,
  description: settings.tagline,
  start_url: "/",
  display: "standalone",
  theme_color: INK.tomato,
  background_color: INK.tomato,
  icons: Object.entries(ICON_SIZES).map(([copy, side]) => ({
    src: markOf(settings)[copy],
    sizes: `${side}x${side}`,
    type: "image/png",
    purpose: "any maskable",
  })),
});
