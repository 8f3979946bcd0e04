dialog {
  width: 280px;
  border: 1px solid #8888;
  border-radius: 8px;
  font:
    14px/1.5 Roboto,
    system-ui,
    sans-serif;
}

dialog::backdrop {
  background: #0008;
}

dialog form {
  display: grid;
  gap: 12px;
}

dialog button {
  padding: 10px;
}
