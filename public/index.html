<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F7F8F9" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#171B20" />
    <title>Turndown</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turndown needs JavaScript. Το Turndown χρειάζεται JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
