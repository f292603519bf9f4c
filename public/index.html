<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#AE4429" />
    <link rel="manifest" href="/manifest.en.json" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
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
      html {
        color-scheme: light dark;
      }
      /* Its default spacing cuts off the year in a half-width field. */
      input::-webkit-calendar-picker-indicator {
        margin: 0;
        padding: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Glucose Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
