@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('fonts/700Bold/Inter_700Bold.ttf');
}
:root {
  color-scheme: light dark;
  --page: light-dark(#eff4f1, #101714);
  --card: light-dark(#ffffff, #1a2420);
  --line: light-dark(#dce5df, #2c3933);
  --text: light-dark(#0e1b17, #f1f7f3);
  --muted: light-dark(#566660, #9fb0a8);
  --primary: light-dark(#17694a, #7adbaa);
  --tint: light-dark(#e1f0e8, #1d3a2e);
  --gutter: max(16px, 50% - 480px);
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px var(--gutter);
  background: #07201a;
  color: #ffffff;
}
header span {
  color: #d9f45b;
}
header a {
  padding: 11px 18px;
  border-radius: 22px;
  background: #d9f45b;
  color: #07201a;
  font-weight: 600;
  text-decoration: none;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 0 16px;
  padding: 20px var(--gutter);
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
p {
  margin: 0;
  color: var(--muted);
  white-space: pre-line;
  overflow-wrap: anywhere;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 8px 0;
}
li + li {
  border-top: 1px solid var(--line);
}
ul:not(:empty) + .empty-state {
  display: none;
}
#codes strong,
#now {
  color: var(--primary);
  font-size: 24px;
  font-variant-numeric: tabular-nums;
}
#codes strong,
#logins strong {
  user-select: all;
}
#stopped {
  padding: 10px var(--gutter);
  background: #fff5dc;
  color: #8a5a00;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 12px 0;
}
button {
  flex: auto;
  min-height: 44px;
  padding: 0 8px;
  border: 0;
  border-radius: 12px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
