@import '../base.css';

#app {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 100% / 100%;

  &[inert] {
    visibility: hidden;
  }
}

/* As on a phone, a multiline TextInput grows with its text, and a focused one has no outline. */
textarea {
  field-sizing: content;
}

input[dir],
textarea[dir] {
  outline: none;
}

.web-view {
  flex: 1;
  border: 0;
  background: #ffffff;
}

/* The system's layers are above react-native-web's Modal, whose z-index is 9999. */
.home-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: end center;
  padding: 56px;
  background: linear-gradient(160deg, #16213e, #3d2a72);

  button {
    display: grid;
    justify-items: center;
    gap: 8px;
    border: 0;
    background: none;
    color: #ffffff;
    font: inherit;
    cursor: pointer;
  }

  img {
    width: 64px;
    border-radius: 15px;
  }
}

.notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  display: grid;
  gap: 8px;

  button {
    display: grid;
    grid-template-columns: 36px 1fr;
    column-gap: 12px;
    align-items: center;
    padding: 12px;
    border: 0;
    border-radius: 18px;
    background: var(--card);
    box-shadow: 0 4px 20px #00000040;
    color: var(--text);
    font: inherit;
    text-align: start;
    cursor: pointer;
  }

  img {
    grid-row: span 2;
    width: 36px;
    border-radius: 9px;
  }
}

.system-dialog {
  box-sizing: border-box;
  width: 300px;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  overflow-wrap: anywhere;

  &::backdrop {
    background: #00000080;
  }

  h2 {
    margin: 0 0 12px;
    font-size: 17px;
  }

  input {
    box-sizing: border-box;
    width: 100%;
    padding: 10px;
    font: inherit;
  }
}

.system-dialog-actions {
  display: flex;
  justify-content: end;
  margin-top: 8px;

  button {
    min-width: 64px;
    min-height: 44px;
    border: 0;
    background: none;
    color: var(--accent);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}
