:root {
  color-scheme: dark;
  accent-color: #fc6c14;
}
body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #0b0b0c;
}
#phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  user-select: none;
  background: #0b0b0c;
}
#phone[inert] {
  opacity: 0.25;
}
#phone * {
  scrollbar-width: none;
}
#phone :is(input, textarea) {
  outline: none;
}
#phone textarea {
  field-sizing: content;
}
#tools:empty {
  display: none;
}

@media (min-width: 900px) {
  body {
    box-sizing: border-box;
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 16px 32px;
    background: #161618;
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 8px solid #000;
    border-radius: 36px;
    box-shadow: 0 0 0 1px #403f3f;
  }
}

#tools {
  flex: 1;
  max-width: 900px;
  max-height: 100%;
  overflow-y: auto;
  color: #a5a5a5;
  font: 13px Inter-Regular;
}
.room {
  display: block;
  border-radius: 16px;
  background: #100f12;
}
.room .halo {
  mix-blend-mode: screen;
}
.room .bulb {
  fill: #fff;
  stroke: currentColor;
  stroke-width: 5;
}
.room :is(.halo, .bulb) {
  transition-property: color, opacity;
  transition-timing-function: linear;
}
.panel {
  display: grid;
  gap: 16px;
  margin-top: 16px;
  padding: 16px;
  border-radius: 16px;
  background: #1e1e1e;
}
.panel .grid {
  display: grid;
  align-items: start;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
}
.panel label {
  display: grid;
  gap: 4px;
}
.panel .checkbox {
  display: flex;
  align-items: center;
  color: #f2f2f2;
}
.panel :is(fieldset, form) {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  margin: 0;
  padding: 0;
  border: 0;
}
.panel legend {
  padding: 0 0 6px;
}
.panel :is(select, button, input[name]) {
  padding: 8px 12px;
  border: 1px solid #403f3f;
  border-radius: 8px;
  background: #121212;
  color: #f2f2f2;
  font: inherit;
}
.panel input[name] {
  flex: 1;
}
.panel input[type='file'] {
  width: 100%;
  margin-top: 8px;
}
.panel [role='alert'] {
  margin: 8px 0 0;
  color: #ff8a80;
}
