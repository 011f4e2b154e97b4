/* The families are the PostScript names that the app's styles use. */
@font-face {
  font-family: Figtree-Light;
  src: url('../../src/assets/fonts/Figtree-Light.ttf');
}

@font-face {
  font-family: Figtree-Regular;
  src: url('../../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../src/assets/fonts/Figtree-SemiBold.ttf');
}

:root {
  color-scheme: dark;
  --text: #fff;
  --text-secondary: #b9cbd8;
  --accent: #ffd79a;
  --card: rgb(255 255 255 / 5%);
  --control: rgb(255 255 255 / 9%);
  --border: rgb(255 255 255 / 10%);
}

body {
  margin: 0;
}

/* Marks the preview's own markup. These rules must not reach the app's elements. */
.preview-ui {
  color: var(--text);
  font:
    15px/1.35 Figtree-Regular,
    sans-serif;
}

:where(.preview-ui, .preview-ui *) {
  box-sizing: border-box;
}

:where(.preview-ui) :where(h1, h2, p, ul, strong) {
  margin: 0;
  padding: 0;
  font: inherit;
  list-style: none;
}

:where(.preview-ui) :where(h1, h2, strong) {
  font-family: Figtree-SemiBold, sans-serif;
}

:where(.preview-ui) :where(button, select) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:where(.preview-ui) button:active {
  opacity: 0.65;
}

:where(.preview-ui) button:disabled {
  opacity: 0.4;
  cursor: default;
}

:where(.preview-ui) input {
  accent-color: var(--accent);
}

:where(.preview-ui) input[role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) 0 / 22px 22px
    no-repeat rgb(255 255 255 / 20%);
  cursor: pointer;
  transition: background 0.15s;
}

:where(.preview-ui) input[role='switch']:checked {
  background-color: #2f9f96;
  background-position-x: 16px;
}

.bedward {
  background: url('../../scripts/icons/icon.svg') center / cover;
}
