<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #0c0e0d;
      }
      #root {
        display: flex;
      }
      /* A phone shows neither scrollbars nor text selection. */
      * {
        scrollbar-width: none;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
