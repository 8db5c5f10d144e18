body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* As on a phone, the caret shows which field has the focus. */
textarea,
input:not([role='switch']) {
  outline: none;
}

/* A phone draws its own switch. The browser's is teal, and too small for a thumb. */
div:has(+ input[role='switch']) {
  background-color: #fffcf4 !important;
}

input[role='switch'] {
  inset: -12px -4px !important;
  width: 48px !important;
  height: 44px !important;
}

/* On a phone a message's code has a button that wraps it. The browser's has none. */
.page-screen pre {
  white-space: pre-wrap !important;
  overflow-wrap: anywhere;
}

.page {
  --phone-height: 100dvh;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
}

.page-phone {
  position: relative;
  flex: none;
  width: 100%;
  height: var(--phone-height);
  overflow: clip;
}

/* Sheets are fixed to the window's foot and sized by its height. This box stands in for the window. */
.page-window {
  position: absolute;
  inset: auto 0 0;
  height: 100dvh;
  contain: layout;
}

.page-screen {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  height: var(--phone-height);
}

/* A covered screen keeps its size, as on a phone. Else its list would draw every row, and lose its place. */
.page-screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.page-side {
  display: none;
}

@media (min-width: 900px) {
  .page:has(.page-side) {
    --phone-height: min(844px, 100dvh - 32px);
    background: light-dark(#e9e2ce, #2b261e);

    .page-phone {
      width: 390px;
      border-radius: 28px;
      outline: 2px solid light-dark(#191713, #8a8072);
    }
  }

  .page-side {
    display: block;
    height: var(--phone-height);
    overflow: auto;
  }
}
