<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pinweek preview</title>
    <link rel="icon" href="data:," />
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
      /* A phone draws no focus ring, scroll bar or tap highlight. */
      * {
        outline: none;
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* A phone breaks a word that is wider than its row. */
      [dir='auto'] {
        min-width: 0;
      }
      /* A phone's multi-line field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A webcam is shown mirrored, and a phone's back camera is not. */
      video {
        transform: none !important;
      }
    </style>
    <script>
      // SQLite warns that it cannot use a kind of storage which the preview does not ask for.
      window.sqlite3ApiConfig = { warn() {} };
    </script>
    <script defer src="/vendor/sqlite3.js"></script>
    <script type="module" src="/vendor/pdf.min.mjs"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
