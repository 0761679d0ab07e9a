<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <!-- Without viewport-fit, a phone's browser reports no insets for its notch. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* An open dialog sets these two inherited values on the body, which would restyle the page. */
      body {
        overflow: hidden;
        --removed-body-scroll-bar-size: 0px;
      }
      #root {
        display: flex;
        pointer-events: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Recipe Writer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
