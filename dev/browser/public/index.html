<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dupla</title>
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
      /* A sheet opened from a link takes the focus, and a phone draws no ring around it. */
      [tabindex='-1']:focus-visible,
      [role='dialog']:focus-visible {
        outline: none;
      }
      /* A wide window shows a phone-sized column. The transform keeps sheets, which are fixed, inside it. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: #15211c;
        }
        body {
          width: 390px;
          height: 100vh;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
