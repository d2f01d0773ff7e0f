<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Keyturn</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8fafc, #000000);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#047857, #34d399);
        outline-offset: -2px;
      }
      /* Two rings, drawn over the control's content, so that one shows on any colour or photo. */
      :is(a, button, [role]):not(input, [tabindex='-1']):focus-visible {
        z-index: 1;
        &::after {
          content: '';
          position: absolute;
          inset: 0;
          z-index: 1;
          border: 2px solid light-dark(#047857, #34d399);
          border-radius: inherit;
          box-shadow: inset 0 0 0 2px light-dark(#ffffff, #000000);
          pointer-events: none;
        }
      }
      /* Whatever the keyboard scrolls to stays clear of the bottom bar. */
      main div {
        scroll-padding-bottom: 88px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Keyturn needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
