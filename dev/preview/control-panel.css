body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  font:
    15px/1.4 system-ui,
    sans-serif;
  color-scheme: light dark;
  color: light-dark(#0f172a, #f1f5f9);
  background: light-dark(#e2e8f0, #020617);
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #334155;
  border-radius: 36px;
}
aside {
  width: 300px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 16px 0;
  border: 1px solid #64748b;
  border-radius: 12px;
}
legend {
  font-weight: 600;
}
button {
  padding: 8px;
  font: inherit;
}
@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
