<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pairfold</title>
    <link rel="stylesheet" href="./device.css" />
    <link rel="stylesheet" href="./dialogs.css" />
  </head>
  <body>
    <div id="root"></div>
    <dialog id="account-chooser" aria-label="Choose a test account"></dialog>
    <dialog id="disconnected-notice">
      <p>
        The app was stopped: the development server ended, or the preview is open in another tab.
      </p>
      <button onclick="parent.location.reload()">Restart here</button>
    </dialog>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
