import escapeHtml from "escape-html";
import { policySections } from "./policy.js";

const STYLE = `
  body { margin: 0; font: 17px/1.5 system-ui, sans-serif; color: #221a17; background: #faf6f0; }
  header { color: #fff; background: #b8232f; border-radius: 0 0 24px 24px; }
  header, main { padding: 24px max(16px, 50% - 340px); overflow-wrap: anywhere; }
  h1, h2 { margin: 0; font-family: Georgia, serif; line-height: 1.2; }
  h2 { font-size: 21px; }
  p { margin: 10px 0; }
  section + section { margin-top: 32px; }
  a { display: inline-block; padding: 10px 0; color: inherit; }
  @media (prefers-color-scheme: dark) {
    body { color: #fff; background: #1a1514; }
    header { background: #8e1823; }
  }`;

const section = ([heading, sentences]) => `
  <section>
    <h2>${escapeHtml(heading)}</h2>
    ${sentences.map((sentence) => `<p>${escapeHtml(sentence)}</p>`).join("\n")}
  </section>`;

/** A plain page, since the stores read it without running the app. */
export const policyPage = (settings, config) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy policy · ${escapeHtml(settings.businessName)}</title>
    <link rel="icon" href="/icon.png" />
    <style>${STYLE}</style>
  </head>
  <body>
    <header><a href="/">${escapeHtml(settings.businessName)}</a><h1>Privacy policy</h1></header>
    <main>${Object.entries(policySections(settings, config)).map(section).join("")}</main>
  </body>
</html>`;
