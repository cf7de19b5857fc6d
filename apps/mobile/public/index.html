<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F3EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1E1C1A" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f7f3ee;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1e1c1a;
        }
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Floorplan needs JavaScript. Floorplan ha bisogno di JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
