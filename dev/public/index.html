<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nidelle</title>
    <style>
      /* A stack that is exactly as large as the body leaves scrolling to the page, so the body is made taller. */
      body {
        height: calc(100vh + 2px);
        margin: 0;
        overflow: hidden;
        background: #2e3a59;
      }
      #root {
        position: fixed;
        inset: 0;
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      /* As on a phone: an input has no focus ring of its own, and a multiline one grows with its text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
