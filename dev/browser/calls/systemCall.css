/* Above the home screen and the notifications of phone.css. */
.system-call {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10002;
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 28px;
  background: #1c1c1e;
  box-shadow: 0 4px 24px #00000066;
  color: #ffffff;
  text-align: center;
  overflow-wrap: anywhere;

  p,
  h2 {
    margin: 0;
  }

  p {
    color: #c7c7cc;
  }

  div {
    display: flex;
    gap: 12px;
  }

  button {
    flex: 1;
    min-height: 48px;
    border: 0;
    border-radius: 24px;
    background: #3a3a3c;
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &[aria-pressed='true'] {
      background: #ffffff;
      color: #1c1c1e;
    }

    &.end {
      background: #d13131;
    }

    &.answer {
      background: #367d39;
    }
  }
}
