:root {
  color-scheme: light dark;
  font:
    14px/1.5 Roboto,
    system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 32px;
  margin: 16px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid light-dark(#222, #444);
  border-radius: 28px;
}

#panel {
  width: 440px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h2 {
  margin: 20px 0 8px;
  border-bottom: 1px solid #8884;
  font-size: 15px;
}

section:first-child h2 {
  margin-top: 0;
}

p,
ul {
  margin: 8px 0;
  padding: 0;
}

ul {
  max-height: 260px;
  overflow-y: auto;
}

textarea,
img {
  box-sizing: border-box;
  width: 100%;
}

[role='alert'] {
  color: light-dark(#b00020, #ff8d8d);
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}

.row > .fill {
  flex: 1;
  overflow-wrap: anywhere;
}

.link {
  padding: 0;
  border: 0;
  background: none;
  color: LinkText;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
