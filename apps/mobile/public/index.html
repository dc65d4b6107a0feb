<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#fbfbf9, #121212);
      }
      #root {
        display: flex;
      }
      #launch {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: inherit;
      }
      /* The navigators take covered screens out of the layout. A list there would measure its
         rows as zero, draw them all, fetch every page and lose its place. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Titles take focus only to be spoken. */
      [tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch"><img src="/mark.svg" width="200" height="200" alt="" /></div>
  </body>
</html>
