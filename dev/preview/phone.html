<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bedward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./base.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
    <link rel="stylesheet" href="./system/system.css" />
    <link rel="stylesheet" href="./system/screens.css" />
    <link rel="stylesheet" href="./views/views.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
