<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F0F0F5" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/install/manifest.json" />
    <link rel="apple-touch-icon" href="/install/icon-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f0f0f5;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Two quick presses of a key are not a request to zoom. */
      * {
        touch-action: manipulation;
      }
      /* Above a small phone's keyboard, the next step gives way to the field. */
      @media (max-height: 440px) {
        body:has(input:focus) [data-action-bar] {
          display: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Swingback needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
