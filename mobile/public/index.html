<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1b1330" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #1b1330;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      noscript {
        display: block;
        padding: 20px;
        color: #fff6e9;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript
      >Cette application a besoin de JavaScript. <span lang="en">This app needs JavaScript.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
