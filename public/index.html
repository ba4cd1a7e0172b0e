<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Fornovia</title>
    <link rel="icon" href="/icon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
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
        content: "Fornovia";
        margin: auto;
        font:
          600 34px Georgia,
          serif;
        color: #fff;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Fornovia needs JavaScript to plan and price your event.</noscript>
    <div id="root"></div>
  </body>
</html>
