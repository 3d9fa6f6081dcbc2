@font-face {
  font-family: Manrope;
  font-weight: 200 800;
  font-display: swap;
  src: url('manrope.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f7f4ee;
  --surface: #ffffff;
  --surface-muted: #ece8df;
  --text: #191e38;
  --text-muted: #5b5f72;
  --input-outline: #85889a;
  --accent: #ffb647;
  --on-accent: #191e38;
  --accent-container: #ffebc8;
  --on-accent-container: #855200;
  --hero: #191e38;
  --on-hero: #f7f4ee;
  --danger: #ae2418;
  --danger-container: #fde6e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1222;
    --surface: #1b2038;
    --surface-muted: #282e4b;
    --text: #f4f1ea;
    --text-muted: #abb0c6;
    --input-outline: #747b9c;
    --accent-container: #3a2e1c;
    --on-accent-container: #ffc873;
    --hero: #2b3260;
    --danger: #ffa598;
    --danger-container: #42202a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 20px 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    500 16px/1.45 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 28px;
  font-size: 21px;
  font-weight: 700;
  letter-spacing: -0.5px;
}

main,
form,
.card {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: 30px;
  line-height: 35px;
  letter-spacing: -1px;
  text-wrap: balance;
}

h2 {
  margin-top: 12px;
  font-size: 21px;
  letter-spacing: -0.5px;
}

a {
  color: inherit;
}

label {
  margin: 8px 0 -6px;
  font-size: 13px;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--input-outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.overline {
  margin-bottom: -8px;
}

.overline,
.section-title {
  color: var(--on-accent-container);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.muted {
  color: var(--text-muted);
}

.error {
  color: var(--danger);
  font-weight: 700;
}

.card {
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
}

.code {
  font-size: 30px;
  font-weight: 700;
  letter-spacing: 4px;
  text-align: center;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--surface);
  color: var(--text);
}

.hero {
  padding: 22px 18px;
  border-radius: 26px;
  background: var(--hero);
  color: var(--on-hero);
}

.hero .overline {
  color: var(--accent);
}

.poster {
  width: 100%;
  max-height: 52vh;
  margin-bottom: 8px;
  border-radius: 26px;
  background: var(--surface-muted);
  object-fit: contain;
}

.description {
  white-space: pre-line;
}

.footnote {
  margin-top: 12px;
  text-align: center;
  text-wrap: balance;
}

.footnote,
.caption {
  color: var(--text-muted);
  font-size: 14px;
}

.rows {
  overflow: hidden;
  border-radius: 22px;
  background: var(--surface);
}

.rows:not(:has(.row)) {
  display: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 14px 16px;
  outline-offset: -4px;
  text-decoration: none;
}

.row + .row {
  border-top: 1px solid var(--surface-muted);
}

.button:active,
a.row:active {
  opacity: 0.6;
}

.row-text {
  display: grid;
  flex: 1;
}

.pill {
  flex: none;
  padding: 8px 14px;
  border-radius: 18px;
  background: var(--surface-muted);
  font-size: 13px;
  font-weight: 600;
}

.notice {
  padding: 14px 16px;
  border-radius: 22px;
  background: var(--accent-container);
  color: var(--on-accent-container);
  font-weight: 700;
}

.danger {
  background: var(--danger-container);
  color: var(--danger);
}

.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 52px;
  min-height: 52px;
  border-radius: 16px;
  font-size: 12px;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
  text-transform: uppercase;
}

.date-tile strong {
  font-size: 21px;
}

.date-tile.meeting {
  background: #dde1fa;
  color: #2f3a8f;
}

.date-tile.service {
  background: #d5eee0;
  color: #17603f;
}

.date-tile.social {
  background: #fbdde4;
  color: #962a4e;
}

.date-tile.fundraiser {
  background: #ffe6b8;
  color: #7a4a00;
}

.date-tile.other {
  background: #d6ecf3;
  color: #155a70;
}

.date-tile.cover {
  height: 170px;
  width: 100%;
  margin-bottom: 8px;
  border-radius: 26px;
  background-image: radial-gradient(
    circle at 100% 100%,
    #0002 0 80px,
    #00000016 0 150px,
    #0000000b 0 220px,
    transparent 0
  );
  font-size: 21px;
}

.cover strong {
  font-size: 64px;
}
