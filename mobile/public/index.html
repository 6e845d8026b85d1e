<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- Keeps the page from flashing white before the app draws, and darkens menus and scrollbars. -->
    <meta name="color-scheme" content="dark light" />
    <title>Kvartal</title>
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
      select {
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <noscript>Kvartal needs JavaScript. Для работы нужен JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
