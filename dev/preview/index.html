<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bedward preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./base.css" />
    <link rel="stylesheet" href="./panel/page.css" />
    <link rel="stylesheet" href="./panel/controls.css" />
  </head>
  <body>
    <div id="page"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
