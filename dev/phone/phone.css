body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

#root * {
  scrollbar-width: none;
}

#root[data-message]::before {
  content: attr(data-message);
  margin: auto;
  padding: 24px;
  color: GrayText;
  text-align: center;
  animation: fade-in 0.3s 0.5s both;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding through which they are measured. */
.has-insets > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }

  @media (max-width: 320px) {
    padding: 20px 0 0 !important;
  }

  @media (max-height: 320px) {
    padding: 0 !important;
  }
}

.native-view {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.date-picker {
  display: flex;
  gap: 8px;

  > * {
    min-width: 48px;
    height: 48px;
    box-sizing: border-box;
    padding: 0 12px;
    border: 1px solid light-dark(#cbd5e1, #3b4a63);
    border-radius: 12px;
    background: none;
    font: 500 15px Roboto;
  }

  input {
    flex: 1;
  }
}

.background-overlay {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 8px;
  border: 0;
  background: linear-gradient(160deg, #1e3a5f, #0b1220);
  color: #f1f5f9;
  font: 16px Roboto;
  cursor: pointer;
}

/* React Navigation asks for the desktop's system font in a browser. */
[style*='system-ui'] {
  font-family: Roboto, sans-serif !important;
}
