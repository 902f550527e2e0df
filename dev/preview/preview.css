@font-face {
  font-family: SourceSans3-Regular;
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}
@font-face {
  font-family: SourceSans3-Semibold;
  src: url('../../assets/fonts/SourceSans3-Semibold.ttf');
}
@font-face {
  font-family: SourceSans3-Bold;
  src: url('../../assets/fonts/SourceSans3-Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

.date-picker {
  border: 0;
  border-radius: 20px;
  padding: 20px;
  font: 16px SourceSans3-Semibold;
}
.date-picker form,
.date-picker label {
  display: grid;
  gap: 10px;
}
.date-picker input,
.date-picker button {
  min-height: 44px;
  min-width: 220px;
  font: inherit;
}

.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  background: #e2e8f0;
  color: #0f172a;
  font: 15px SourceSans3-Regular;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 92vh);
  border: 8px solid #0f172a;
  border-radius: 32px;
  background: #f4f6fa;
}
.workbench aside {
  width: 380px;
  max-height: 92vh;
  overflow: auto;
}
.workbench h2,
.workbench strong {
  font-family: SourceSans3-Bold;
  font-weight: normal;
  color: #1a237e;
}
.workbench button,
.workbench article {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 6px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  font: inherit;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.workbench button {
  cursor: pointer;
}
