html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: 59px 0 34px !important;

  @media (max-height: 699px) {
    padding: 20px 0 0 !important;
  }

  @media (orientation: landscape) {
    padding: 0 59px 21px !important;
  }
}

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: #1f1e1c;
  color: #f7f3ea;
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;

  .phone {
    position: relative;
  }

  /* Covers the corners. Clipping the iframe would break the app's blurs in Chromium. */
  .phone::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: inherit;
    box-shadow:
      0 0 0 8px #000,
      0 0 0 28px #1f1e1c;
    pointer-events: none;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  aside {
    width: 380px;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0 0 10px;
    border: 1px solid #33312e;
    border-radius: 12px;
  }

  legend {
    color: #aba59b;
  }

  label {
    display: flex;
    width: 100%;
    justify-content: space-between;
  }

  select,
  input[type='file'] {
    width: 210px;
  }

  button {
    padding: 6px 12px;
    border: 0;
    border-radius: 16px;
    background: #33312e;
    color: inherit;
    cursor: pointer;
  }

  button:active {
    background: #77726a;
  }
}
