@import '../../../dev/preview/page/device/device.css';

/* Touch input shows no focus ring. */
:focus {
  outline: none;
}

.status-bar,
.navigation-bar {
  position: fixed;
  z-index: 100000;
  color: light-dark(#151a21, #edf2f8);
  pointer-events: none;
}

.status-bar {
  inset: 0 22px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: env(safe-area-inset-top);
  font:
    500 14px Roboto,
    sans-serif;
}

.status-bar::before {
  content: '14:32';
}

.navigation-bar {
  inset: auto calc(50% - 54px) 8px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.4;
}
