@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #f5f7ff;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
:focus-visible {
  outline: 2px solid #1e5bac;
  outline-offset: 2px;
}

/* A field's box shows its focus. */
input:focus-visible:not([type='checkbox']),
textarea:focus-visible {
  outline: none;
}

/* Where the keyboard lands on a new screen, which is no control. */
[data-landing]:focus-visible {
  outline: none;
}

/* As on a phone: icons keep their size, and a long text grows its field. */
svg {
  flex-shrink: 0;
}
textarea {
  field-sizing: content;
}
input {
  text-overflow: ellipsis;
}

/* The drawer's library slides it by a transition of its own. */
@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
