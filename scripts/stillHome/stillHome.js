// Home as plain HTML, for the page to show while the app is on its way. The built app draws it, with
// Mustache tags for the caterer's words and pictures, which the server fills in.
import { readFileSync } from "node:fs";
import { copiesFor } from "@fornovia/domain/catalog/photos.js";
import { WIDE_FROM } from "../../constants/breakpoint.js";
import { ORIGIN, runApp } from "./runApp.js";

const WORDS = {
  businessName: "{{businessName}}",
  headline: "{{headline}}",
  tagline: "{{tagline}}",
};
const PICTURES = { logo: copiesFor("logo", "still"), hero: copiesFor("hero", "still") };

const LAYOUTS = {
  narrow: { width: WIDE_FROM - 1, media: `(max-width: ${WIDE_FROM - 0.01}px)` },
  wide: { width: WIDE_FROM, media: `(min-width: ${WIDE_FROM}px)` },
};
const DEVICES = Object.entries(LAYOUTS).flatMap(([layout, size]) =>
  ["light", "dark"].map((scheme) => ({ ...size, layout, scheme })),
);

const showingRule = ({ media, layout, scheme }) =>
  `@media ${media} and (prefers-color-scheme:${scheme}){#still>[data-layout=${layout}][data-scheme=${scheme}]{display:flex}}`;

function withPictureTags(html) {
  for (const [kind, copies] of Object.entries(PICTURES)) {
    for (const [copy, url] of Object.entries(copies)) {
      html = html.replaceAll(ORIGIN + url, `{{${kind}.${copy}}}`);
    }
  }
  return html;
}

function readStill(document) {
  // A still can't know what the device has saved.
  for (const part of document.querySelectorAll("[data-saved]")) part.style.visibility = "hidden";
  const { cssRules } = document.getElementById("react-native-stylesheet").sheet;
  const html = document.getElementById("root").innerHTML;
  const isUsed = ({ cssText }) => html.includes(/^\.([\w-]+)/.exec(cssText)?.[1] ?? "");
  return {
    html: withPictureTags(html),
    // Kept to the still, since the app's own rules depend on their order.
    css: [...cssRules].filter(isUsed).map(({ cssText }) => cssText.replace(/^\./, "#still .")),
    fonts: document.getElementById("expo-generated-fonts").outerHTML,
  };
}

const ifTag = (name, isWanted, html) => `{{${isWanted ? "#" : "^"}${name}}}${html}{{/${name}}}`;

async function drawStills(scripts) {
  const stills = [];
  for (const logoUrl of [null, PICTURES.logo.full]) {
    for (const heroPhotoUrl of [null, PICTURES.hero.full]) {
      for (const { layout, scheme, width } of DEVICES) {
        const settings = { ...WORDS, logoUrl, heroPhotoUrl };
        const still = await runApp({ scripts, settings, scheme, width }, readStill);
        const html = `<div data-layout="${layout}" data-scheme="${scheme}">${still.html}</div>`;
        stills.push({ ...still, html: ifTag("logo", logoUrl, ifTag("hero", heroPhotoUrl, html)) });
      }
    }
  }
  return stills;
}

/** One sheet out of many, each rule once and within the numbered group that it came under. */
function mergeSheets(sheets) {
  const groups = new Map();
  for (const rules of sheets) {
    let group;
    for (const rule of rules) {
      const opened = /^\[stylesheet-group="(.+)"\]/.exec(rule);
      if (opened) group = Number(opened[1]);
      else groups.set(rule, group);
    }
  }
  return [...groups.keys()].sort((one, other) => groups.get(one) - groups.get(other));
}

export async function addStillHome(page, scripts) {
  const stills = await drawStills(scripts);
  const css = [...mergeSheets(stills.map((still) => still.css)), ...DEVICES.map(showingRule)];
  const html = stills.map((still) => still.html);
  const handOver = readFileSync(new URL("handOver.js", import.meta.url), "utf8");
  return page
    .replace("</head>", () => `${stills[0].fonts}</head>`)
    .replace(
      '<div id="still"></div>',
      () =>
        `<div id="still"><style>${css.join("")}</style>${html.join("")}</div><script>"use strict";{${handOver}}</script>`,
    );
}
