:root {
  color-scheme: light dark;
}
.preview,
.phone,
.app {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  position: relative;
  overflow: hidden;
}
.app {
  isolation: isolate;
}
.panel,
.cover,
.banner,
.picker {
  font:
    14px/1.4 Roboto-Regular,
    system-ui,
    sans-serif;
}
.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e9edf2, #23272c);
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #0b0c0e;
  border-radius: 36px;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  height: min(844px, 100vh - 40px);
}
.panel form,
.panel div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel .toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.panel h2,
.panel h3 {
  width: 100%;
  margin: 0;
}
.panel button,
.panel form input {
  padding: 8px 10px;
  border: 1px solid #80868b;
  border-radius: 8px;
  background: Canvas;
  font: inherit;
}
.panel form input {
  flex: 1 0 60%;
  margin-right: 30%;
}
.panel a {
  color: light-dark(#1565c0, #90caf9);
}
.panel ol {
  margin: 0;
  padding-left: 28px;
  overflow-y: auto;
}
.cover {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 64px 12px 32px;
  background: linear-gradient(160deg, #0d47a1, #10233a);
  color: #fff;
  text-align: center;
}
.cover p {
  margin: 0;
  font-size: 18px;
}
.cover time {
  font-size: 56px;
  line-height: 1;
}
.cover > button {
  padding: 14px 28px;
  border: 1px solid #fff;
  border-radius: 24px;
  background: none;
  color: inherit;
  font: inherit;
}
.tray {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  overflow-y: auto;
}
.banner {
  position: absolute;
  inset: 8px 8px auto;
}
.notification {
  display: grid;
  width: 100%;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #3a3d42);
  box-shadow: 0 4px 16px #0005;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.picker {
  box-sizing: border-box;
  width: 100%;
  padding: 12px;
  border: 1px solid #80868b;
  border-radius: 8px;
  font-size: 18px;
}
