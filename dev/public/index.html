<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone shows neither scroll bars nor a focus outline. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      select,
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
