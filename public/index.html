<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#F2F8F9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1212" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; overscroll-behavior: none; background: #f2f8f9; }
      #root { display: flex; }
      /* No white flash at night while the app loads. */
      @media (prefers-color-scheme: dark) {
        body { background: #0d1212; color: #cad3d4; }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
