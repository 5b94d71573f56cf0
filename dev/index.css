/* Android's system font, so that the layout does not depend on the fonts of a Linux computer. */
@font-face {
  font-family: 'Roboto';
  font-weight: 100 900;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
}
body {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  height: 100%;
  overflow: clip;
}
aside {
  display: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* A picker's select element is transparent, so its parent shows the keyboard focus. */
div:has(> select:focus-visible) {
  outline: auto;
}

@media (min-width: 900px) and (min-height: 600px) and (orientation: landscape) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#dde3e8, #23272b);
  }

  /* The transform makes the body the containing block of the fixed-position sheets. */
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    clip-path: inset(0 round 20px);
    transform: translateZ(0);
  }

  aside {
    display: grid;
    gap: 6px;
    width: 340px;
    max-height: 100vh;
    overflow: auto;
    font:
      14px system-ui,
      sans-serif;
  }
  aside label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  aside select,
  aside button {
    min-width: 140px;
    padding: 2px 5px;
    font: inherit;
  }
}
