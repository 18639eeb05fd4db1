<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stratum RADS</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        color-scheme: light dark;
        background: light-dark(#f3f6f6, #0a1214);
      }
      #root {
        display: flex;
        width: 100%;
        overflow: hidden;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
      /* A desktop window shows the app at phone size. Touch emulation shows the tablet and landscape layouts. */
      @media (pointer: fine) and (min-width: 1100px) {
        body {
          background: light-dark(#d9e1e1, #1d2c30);
        }
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
        }
        /* Paper positions a menu in window coordinates. */
        [data-testid='menu-view'] {
          position: fixed !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
