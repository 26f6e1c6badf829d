<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workforce Attendance</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0a1c63;
        /* A swipe in the schedule must not become the browser's Back. */
        overscroll-behavior-x: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
