@import '../base.css';

body {
  background: var(--page);
  color: var(--text);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 14px;

  img {
    width: 30px;
    border-radius: 8px;
  }

  h1 {
    margin: 0;
    font-size: 19px;
  }

  p {
    margin: 0;
    color: var(--secondary-text);
  }
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px;
  padding-bottom: 14px;
}

.phone-panel {
  display: flex;
  align-items: start;
  gap: 12px;

  &:last-child {
    flex-direction: row-reverse;
  }

  iframe {
    width: clamp(320px, 50vw - 285px, 390px);
    height: clamp(568px, 100vh - 92px, 844px);
    border: 9px solid light-dark(#1a1a2e, #3a3a52);
    border-radius: 32px;
    background: var(--card);
  }
}

.controls {
  display: grid;
  grid-template-columns: 232px;
  gap: 10px;
}

.card {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;

  h2 {
    margin: 0 0 4px;
    font-size: 14px;
  }

  ul {
    margin: 0;
    padding: 0;
  }

  li {
    display: grid;
    grid-template-columns: 1fr max-content;
    align-items: center;
    gap: 4px;
    padding: 5px 0;
  }

  small {
    color: var(--secondary-text);
    font-size: 12px;
  }

  code {
    font-size: 17px;
    font-weight: 700;
  }

  [role='alert'] {
    margin: 4px 0 0;
    color: var(--danger);
  }
}

.copyable {
  display: block;
  user-select: all;
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 8px;
}

button {
  padding: 6px 9px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: none;
  color: var(--accent);
  font:
    600 12px/1.4 system-ui,
    sans-serif;
  cursor: pointer;

  &:hover {
    border-color: var(--accent);
  }

  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}

[role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #ffffff 8px, transparent 9px) left / 22px no-repeat #8b8ba3;
  appearance: none;
  cursor: pointer;

  &:checked {
    background-color: #206fcb;
    background-position: right;
  }
}
