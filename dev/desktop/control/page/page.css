@font-face {
  font-family: Inter;
  src: url(regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(bold.ttf);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  --outline: 1px solid #333338;
  max-width: 1440px;
  margin: auto;
  padding: 24px;
  color-scheme: dark;
  background: #0a0a0b;
  color: #f5f5f6;
  font:
    14px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 0 32px;
}
@media (min-width: 1100px) {
  main {
    grid-template-columns: 5fr 3.4fr 2.8fr;
  }
}
h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 24px 0 12px;
  color: #a6a6ae;
  font-size: 12px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
h2::after {
  content: '';
  flex: 1;
  border-top: var(--outline);
}
button,
select,
input {
  min-height: 40px;
  padding: 0 14px;
  border: var(--outline);
  border-radius: 12px;
  background: #1d1d20;
  color: inherit;
  font: inherit;
}
button {
  flex: none;
  font-weight: 700;
  cursor: pointer;
}
button:hover {
  border-color: #6b6b74;
}
.primary,
[aria-pressed='true'] {
  background: #f5f5f6;
  color: #0a0a0b;
}
.secondary {
  color: #a6a6ae;
}
.fill {
  flex: 1;
}
.toolbar,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}
.panel {
  padding: 4px 14px;
  border: var(--outline);
  border-radius: 14px;
  background: #141416;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}
label input {
  width: 18px;
  accent-color: #4ade80;
}
#screen {
  container-type: inline-size;
  position: relative;
  display: grid;
  place-content: center;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: var(--outline);
  border-radius: 14px;
  background: #000;
  text-align: center;
}
#screen.live {
  border-color: #ff6b6b;
}
#screen img {
  position: absolute;
  width: 100%;
  height: 100%;
}
#screen p {
  z-index: 1;
  padding: 1cqw 5cqw;
  font-size: 4.2cqw;
  white-space: pre-line;
}
#screen p.long,
#screen p.secondary {
  font-size: 2.8cqw;
}
#screen p.overlay {
  position: absolute;
  inset: auto 0 0;
  background: #1d1d20;
}
.row {
  display: flex;
  align-items: center;
  padding: 4px;
  border: 1px solid transparent;
  border-radius: 12px;
}
.row.live {
  border-color: #ff6b6b;
  background: #1f1315;
}
.row button {
  padding: 0 10px;
  border-color: transparent;
  background: none;
}
.row .fill {
  flex: 1;
  text-align: left;
}
small {
  display: block;
  color: #a6a6ae;
  font-weight: 400;
}
.warning,
#error {
  margin-top: 24px;
  padding: 12px;
  border: 1px solid #f5b94e;
  border-radius: 14px;
  background: #221b0e;
}
