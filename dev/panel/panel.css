.preview {
  --stage: light-dark(#dde3ec, #060a13);
  --surface: light-dark(#ffffff, #151e2e);
  --inset: light-dark(#f1f5f9, #0b1220);
  --border: light-dark(#e2e8f0, #263247);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted: light-dark(#56657a, #94a3b8);
  --primary: light-dark(#0a6fa8, #4cb8f0);
  --on-primary: light-dark(#ffffff, #06263a);
  --bezel: light-dark(#0f172a, #334155);

  display: flex;
  height: 100%;
  background: var(--stage);
  color: var(--text);
  font-size: 13px;
}

.stage {
  position: relative;
  flex: 1;
  overflow: clip;
}

.phones {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 32px;
  translate: -50% -50%;
}

.phone {
  display: grid;
  justify-items: center;
  gap: 10px;
  margin: 0;

  figcaption {
    padding: 4px 12px;
    border-radius: 12px;
    color: var(--muted);
    font-weight: 600;
  }

  &:only-child figcaption {
    display: none;
  }

  &[aria-current='true'] figcaption {
    background: var(--primary);
    color: var(--on-primary);
  }
}

.bezel {
  position: relative;
  overflow: clip;
  border: 8px solid var(--bezel);
  border-radius: 20px;
  background: var(--bezel);
  box-shadow: 0 20px 50px #0f172a40;

  iframe {
    display: block;
    border: 0;
    background: var(--inset);
  }

  &[data-notch='true'] {
    border-radius: 52px;

    &::before,
    &::after {
      content: '';
      position: absolute;
      margin: auto;
      border-radius: 14px;
      pointer-events: none;
    }

    &::before {
      inset: 10px 0 auto;
      width: 104px;
      height: 28px;
      background: #000000;
    }

    &::after {
      inset: auto 0 8px;
      width: 134px;
      height: 5px;
      background: #8391a5;
    }

    &[data-landscape='true']::before {
      inset: 0 auto 0 10px;
      width: 28px;
      height: 104px;
    }
  }
}

.panel {
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  background: var(--surface);

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  > header {
    flex: 0 0 52px;
    padding: 0 20px;

    .field {
      grid-template-columns: auto 100px;
    }
  }

  section {
    display: grid;
    gap: 6px;
    padding: 12px 20px 14px;
    border-top: 1px solid var(--border);
  }

  h1 {
    margin: 0;
    font-size: 17px;
    font-weight: 800;
  }

  h2 {
    margin: 0 0 2px;
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.3px;
    text-transform: uppercase;
  }

  small {
    color: var(--muted);
    font-size: 12px;
  }

  button,
  select {
    height: 32px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 9px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    font-weight: 600;
    white-space: nowrap;
    cursor: pointer;

    &:enabled:hover {
      border-color: var(--primary);
    }

    &:enabled:active {
      opacity: 0.7;
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }

    &[aria-pressed='true'] {
      border-color: var(--primary);
      background: var(--primary);
      color: var(--on-primary);
    }
  }
}

.field {
  display: grid;
  grid-template-columns: 100px 1fr;
  align-items: center;
  gap: 8px;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);

  button {
    flex: 1;
    height: 26px;

    &[aria-pressed='false'] {
      border-color: transparent;
      background: none;
      color: var(--muted);
    }
  }
}

.actions {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;

  &.two-rows {
    grid-template-rows: auto auto;
  }

  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
  }
}

.notice {
  margin: 0;
  color: var(--primary);
  font-weight: 600;
}

.notifications {
  position: sticky;
  bottom: 0;
  display: grid;
  order: 1;
  gap: 6px;
  margin: auto 0 0;
  padding: 0 12px 12px;
  pointer-events: none;

  li {
    display: grid;
    gap: 2px;
    padding: 10px 14px;
    border-radius: 12px;
    background: var(--bezel);
    color: #f1f5f9;
  }
}
