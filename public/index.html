<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>{{title}}</title>
    <meta name="description" content="{{tagline}}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="{{businessName}}" />
    <meta property="og:title" content="{{title}}" />
    <meta property="og:description" content="{{tagline}}" />
    <meta property="og:image" content="{{preview.url}}" />
    <meta property="og:image:width" content="{{preview.width}}" />
    <meta property="og:image:height" content="{{preview.height}}" />
    <meta name="twitter:card" content="summary_large_image" />
    <meta name="settings" content="{{settingsJson}}" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="{{icons.smallIcon}}" />
    <link rel="apple-touch-icon" href="{{icons.smallIcon}}" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #b8232f;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: attr(data-name);
        margin: auto;
        font:
          600 34px Georgia,
          serif;
        text-align: center;
        color: #fff;
      }
      #still > div {
        display: none;
        position: fixed;
        inset: 0;
      }
      #still [aria-busy="true"] {
        opacity: 0.6;
        cursor: progress;
      }
      noscript {
        position: fixed;
        inset: auto 0 0;
        z-index: 1;
        padding: 20px;
        background: #1a0d0c;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to plan and price your event.</noscript>
    <div id="root" data-name="{{businessName}}"></div>
    <div id="still"></div>
  </body>
</html>
