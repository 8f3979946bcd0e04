<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pairfold preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <!-- In a frame, the app's window size and its modals end at the device's edges. -->
    <iframe title="Phone" src="./device/index.html"></iframe>
    <aside id="panel" aria-label="Development panel"></aside>
  </body>
</html>
