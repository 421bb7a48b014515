:root {
  color-scheme: light dark;
  --page: light-dark(#f6f6f9, #12121f);
  --card: light-dark(#ffffff, #26263c);
  --text: light-dark(#2c2c47, #ffffff);
  --secondary-text: light-dark(#62627c, #b0b3c7);
  --border: light-dark(#e6e6f0, #3a3a52);
  --accent: light-dark(#206fcb, #7fb2ee);
  --danger: light-dark(#d13131, #f27572);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;

  select {
    width: 96px;
    padding: 3px;
    font: inherit;
  }
}
