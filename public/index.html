<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font-family: system-ui, sans-serif;
      }
    </style>
    <script src="/warm-up.js" async></script>
  </head>
  <body>
    <div id="root">
      <p id="splash">Opening your diary… <noscript>This needs JavaScript.</noscript></p>
    </div>
  </body>
</html>
