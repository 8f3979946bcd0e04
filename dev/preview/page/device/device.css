html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* Android's scroll indicators occupy no width. */
* {
  scrollbar-width: none;
}
