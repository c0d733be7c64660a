<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pinweek preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #d9dce3;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #16181d;
        border-radius: 32px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Pinweek, at the size of a phone"></iframe>
  </body>
</html>
