/* The colour variables are set from the app's palette by popup.js. */
:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}
body {
  width: 340px;
  background: var(--page);
  color: var(--ink);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}
main,
#found,
#ways,
form {
  display: grid;
  gap: 8px;
}
main {
  padding: 16px;
}
h1 {
  font-size: 18px;
  text-align: center;
}
h2 {
  display: -webkit-box;
  overflow: hidden;
  font-size: 16px;
  font-weight: 600;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
#status,
#scan,
label {
  color: var(--muted);
}
#status,
#scan {
  text-align: center;
}
#error {
  color: var(--red);
}
#price {
  font-size: 18px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
#price.asked {
  color: var(--muted);
  font: inherit;
}
.product {
  display: flex;
  align-items: center;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
}
.product img {
  flex: none;
  align-self: stretch;
  width: 92px;
  height: 92px;
  object-fit: cover;
}
.product div {
  padding: 8px 16px;
}
.button,
input {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.button {
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.8;
}
.main {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
canvas {
  display: block;
  max-width: 100%;
  height: auto !important;
  margin: 8px auto;
  image-rendering: pixelated;
}
