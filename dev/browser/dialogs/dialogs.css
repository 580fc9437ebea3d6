.dialog {
  width: 280px;
  padding: 20px 16px 16px;
  border: none;
  border-radius: 28px;
  outline: none;
  background: light-dark(#ffffff, #2c2c2e);
  overflow-wrap: anywhere;
}

.dialog::backdrop {
  background: #00000066;
}

.dialog h2 {
  margin: 0 8px;
  font-size: 17px;
  font-weight: 600;
}

.dialog p {
  margin: 8px 8px 0;
  color: light-dark(#6a6a70, #a1a1a8);
  font-size: 15px;
  line-height: 20px;
  white-space: pre-line;
}

.dialog input {
  box-sizing: border-box;
  width: 100%;
  margin-top: 16px;
  padding: 12px;
  border: none;
  border-radius: 12px;
  background: #78788026;
  font-size: 17px;
}

.dialog footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.dialog button {
  flex: 1;
  min-width: fit-content;
  min-height: 48px;
  padding: 0 16px;
  border: none;
  border-radius: 24px;
  background: #78788026;
  font-size: 17px;
  font-weight: 600;
  cursor: pointer;
}

.dialog button[type='submit'] {
  color: light-dark(#0066d6, #4da3ff);
}

.dialog button[data-destructive='true'] {
  color: light-dark(#d0261c, #ff6961);
}
