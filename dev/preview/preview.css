/* A phone draws no focus ring inside a text input. */
input:focus,
textarea:focus {
  outline: none;
}

.shell {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  background: #d3cec3;
  color: #16130f;
  font:
    14px/20px system-ui,
    sans-serif;
}

.shell iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 68px);
  border: 10px solid #16130f;
  border-radius: 28px;
}

.shell form {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 280px;
}

.shell h1 {
  margin: 8px 0;
  font:
    28px/34px Georgia,
    serif;
}

.shell label {
  display: grid;
  gap: 4px;
  accent-color: #a84300;
}

.shell label:has([type='checkbox']) {
  display: flex;
  align-items: center;
}

.shell input:not([type]),
.shell select,
.shell button {
  padding: 8px;
  font: inherit;
}

.shell output {
  overflow-wrap: anywhere;
}
