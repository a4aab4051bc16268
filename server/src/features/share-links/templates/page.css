:root {
  color-scheme: light dark;
  --brand: #1e40af;
  --brand-tint: #eff6ff;
  --on-brand: #fff;
  --background: #f1f5f9;
  --surface: #fff;
  --border: #cbd5e1;
  --text: #0f172a;
  --text-secondary: #475569;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #60a5fa;
    --brand-tint: #1e3a5f;
    --on-brand: #0f172a;
    --background: #0f172a;
    --surface: #1e293b;
    --border: #334155;
    --text: #f1f5f9;
    --text-secondary: #94a3b8;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    1.125rem/1.4 system-ui,
    sans-serif;
  color: var(--text);
  background: var(--background);
}
h1,
h2 {
  font-size: 1.5rem;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover,
a:active {
  opacity: 0.85;
}
:focus-visible {
  outline: 3px solid #f59e0b;
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.logo {
  flex: none;
  width: 36px;
}
.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  font-weight: 700;
}
.bar {
  padding: 12px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
  z-index: 1;
}
.button {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-width: 52px;
  min-height: 52px;
  padding: 0 clamp(10px, 3vw, 20px);
  border: 1px solid var(--border);
  border-radius: 12px;
  font-weight: 600;
  color: var(--brand);
  background: var(--surface);
}
.primary {
  border-color: var(--brand);
  color: var(--on-brand);
  background: var(--brand);
}

.pager {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px;
  align-items: center;
  width: min(100%, 520px);
  margin: auto;
  text-align: center;
}
.pager span {
  grid-column: 2;
  color: var(--text-secondary);
}

.gallery {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 1100px;
  margin: auto;
  padding: 24px 16px 48px;
}
.introduction {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
}
.introduction h1 {
  flex: 1000 1 320px;
}
.introduction .button {
  flex: 1 0 auto;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 190px), 1fr));
  gap: 8px;
}
.tiles li {
  position: relative;
  scroll-margin: 40vh;
}
.tiles img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
  border-radius: 12px;
  background: var(--border);
}
.badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  display: flex;
  gap: 4px;
  padding: 4px 12px 4px 6px;
  border-radius: 99px;
  color: #fff;
  background: #000b;
}
.rows {
  border-radius: 16px;
  background: var(--surface);
}
.rows li {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px;
}
.rows li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  flex: 1;
  gap: 12px;
  align-items: center;
  overflow-wrap: anywhere;
}
.row .icon {
  width: 52px;
  height: 52px;
  padding: 12px;
  border-radius: 12px;
  color: var(--brand);
  background: var(--brand-tint);
}
.row small {
  display: block;
  color: var(--text-secondary);
}

.viewer {
  display: flex;
  flex-direction: column;
  height: 100vh;
  height: 100dvh;
}
.viewer main {
  flex: 1;
  min-height: 0;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.toolbar h1 {
  flex: 1;
  overflow: hidden;
  font-size: 1.125rem;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}
@media (max-width: 600px) {
  .toolbar h1 {
    flex-basis: 100%;
    order: 1;
  }
}

.media {
  display: flex;
  flex-direction: column;
  color: #fff;
  background: #000;
}
.media img,
.media video {
  flex: 1;
  width: 100%;
  min-height: 0;
  object-fit: contain;
}
.media p {
  padding: 12px;
  font-size: 1rem;
  text-align: center;
}
.pages {
  overflow: auto;
  padding: 0 12px;
}
.pages img {
  display: block;
  width: min(100%, 900px);
  height: auto;
  margin: 12px auto;
  background: #fff;
  box-shadow: 0 2px 8px #0f172a22;
}
.notice {
  display: flex;
  flex-direction: column;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 24px;
  text-align: center;
}
.notice svg {
  width: 80px;
  height: 80px;
  color: var(--brand);
}
.notice p {
  color: var(--text-secondary);
}
.notice audio {
  width: min(100%, 480px);
}
