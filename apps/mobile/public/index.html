<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* Painted here so that the page has its colour before the app loads. */
      body {
        overflow: hidden;
        background: #f4f4f6;
      }
      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Midfoot needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
