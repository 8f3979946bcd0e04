<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pairfold gallery</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./gallery.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="54" height="14" viewBox="0 0 54 14" fill="currentColor">
        <path d="M8.5 13.5 0 3.5a13 13 0 0 1 17 0z" />
        <path d="M22 13.5 35 .5v13z" />
        <path d="M46 0h4v1.5h2V14h-8V1.5h2z" />
      </svg>
    </div>
    <div class="navigation-bar" aria-hidden="true"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
