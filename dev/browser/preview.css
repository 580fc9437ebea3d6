:root {
  color-scheme: light dark;
}

/* Outranks react-native-web's class for the system font, but not an icon's inline font family. */
:root body * {
  font-family: Inter, system-ui, sans-serif;
  scrollbar-width: none;
}

/* React Navigation sets its font family inline. */
[style*='system-ui'] {
  font-family: inherit !important;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 16px;
  background: light-dark(#dfe0e6, #26272b);
  color: light-dark(#55555b, #a1a1a8);
  font-size: 13px;
}

.phone-frame iframe {
  flex: 0 1 844px;
  width: 390px;
  min-height: 0;
  border: 8px solid #0b0b0c;
  border-radius: 32px;
  box-shadow: 0 12px 40px #00000040;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

body {
  display: flex;
  flex-direction: column;
}

#root {
  min-height: 0;
}

.demo-bar {
  flex: 0 0 28px;
  border: 0;
  background: #0b0b0c;
  color: #ffffff;
  font-size: 12px;
  font-weight: 600;
  cursor: pointer;
}
