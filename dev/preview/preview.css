html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scrollbar track, tap highlight or text field outline. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* The system bars, visible only where the browser reports safe-area insets. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 2147483647;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: env(safe-area-inset-top);
  padding: 0 34px;
  justify-content: space-between;
  font: 15px Archivo-SemiBold;
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 20px;
  height: 8px;
  border-radius: 2px;
  background: currentColor;
  outline: 1px solid;
  outline-offset: 1px;
}

.home-indicator {
  inset: auto 0 0;
  height: min(env(safe-area-inset-bottom), 21px);
  justify-content: center;
}

.home-indicator::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-notice {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 2147483646;
  max-width: 420px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2c2c2e;
  box-shadow: 0 8px 24px #0004;
  color: white;
  font: 14px/20px Lato-Regular;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.system-notice strong {
  display: block;
  font: 15px/22px Archivo-SemiBold;
}

.system-notice button {
  padding: 8px 0 0;
  border: 0;
  background: none;
  color: #c8f169;
  font: 15px Archivo-SemiBold;
  cursor: pointer;
  pointer-events: auto;
}

.date-picker {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0007;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  box-sizing: border-box;
  width: min(340px, 100% - 32px);
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#ffffff, #131c3a);
  color: light-dark(#0e1734, #f3f4f6);
  font: 17px Archivo-SemiBold;
}

.date-picker label {
  display: grid;
  grid-column: 1 / -1;
  gap: 16px;
}

.date-picker input,
.date-picker button {
  box-sizing: border-box;
  min-width: 0;
  height: 48px;
  padding: 0 12px;
  border: 1px solid light-dark(#ececed, #243056);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: 15px Archivo-SemiBold;
}

.date-picker button[type='submit'] {
  background: light-dark(#0e1734, #c8f169);
  color: light-dark(#ffffff, #0e1734);
}

.pdf-pages canvas {
  display: block;
  width: min(100% - 24px, 820px);
  margin: 12px auto;
  box-shadow: 0 1px 6px #0003;
}

/*
 * On a phone a covered screen or tab keeps its layout and is not drawn. The browser's tabs
 * draw all of them, and under its stack's `display: none` a FlashList would measure every
 * cell as 0 points high. A selector on `[style]` would slow every animated style change.
 */
[aria-hidden='true']:has([data-testid='screen']) {
  display: flex !important;
  content-visibility: hidden;
  visibility: hidden;
}

/* In a browser only, a sortable gives each frame tile a transparent shadow filter, which is composited in every frame. */
div:has(> div > [aria-label^='Frame ']) {
  filter: none !important;
}
