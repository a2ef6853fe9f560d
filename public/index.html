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
      /* Each name that the system lacks costs a search before the first text can be laid out. */
      :root * {
        font-family: Roboto, system-ui, sans-serif;
      }
      /* Seen only when the app is slow to arrive. Laying it out also readies the fonts. */
      #launch {
        margin: auto;
        color: #8e8e93;
        font-size: 13px;
        font-weight: 500;
        line-height: 2;
        text-align: center;
        animation: appear 0.3s 1s backwards;
      }
      #launch b {
        display: block;
        font-size: 48px;
        font-weight: 900;
        line-height: 1.2;
      }
      @keyframes appear {
        from {
          visibility: hidden;
          opacity: 0;
        }
      }
      /* Two quick presses of a key are not a request to zoom. */
      * {
        touch-action: manipulation;
      }
      /* Room under a focused field for its message, and for a next step that typing brings up. */
      input {
        scroll-margin-bottom: 76px;
      }
      /* Above a small phone's keyboard, the next step gives way to the field. */
      @media (max-height: 440px) {
        body:has(input:focus) [data-action-bar] {
          display: none;
        }
        input {
          scroll-margin: 0;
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
    <div id="root">
      <p id="launch"><b>Swingback</b>Opening…</p>
    </div>
  </body>
</html>
