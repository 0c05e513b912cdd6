@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
}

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

/* A phone reserves no space for scroll bars and draws no outline around a focused field. */
* {
  scrollbar-width: none;
}

/* As in Yoga, so that a chart can draw the points at zero below its axis. */
svg {
  flex-shrink: 0;
}

input,
textarea {
  outline: none;
}

/* A phone breaks a word that is wider than its container. A browser widens the container. */
body [dir='auto'] {
  overflow-wrap: anywhere;
}

:where([dir='auto']) {
  max-width: 100%;
}

/* On a phone, text and SVG shrink only when a style says so. */
:where([dir='auto'], svg) {
  flex-shrink: 0;
}

/*
 * A phone keeps the layout of a covered screen. Under the stack's `display: none`, a list would
 * measure its rows as 0 px, mount all of them and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root.framed {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 24px;
  align-items: center;
  background: light-dark(#dde1e7, #05080f);
  font:
    14px/1.4 system-ui,
    sans-serif;
  --phone-height: min(844px, 100vh - 48px);
}

.phone {
  grid-column: 2;
  width: 390px;
  height: var(--phone-height);
  border: 8px solid light-dark(#111827, #374151);
  border-radius: 28px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

#tray {
  height: var(--phone-height);
  max-width: 320px;
  overflow-y: auto;
}

#tray button {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#ffffff, #1f2937);
  font: inherit;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}
