@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url(/assets/inter-latin.woff2) format('woff2');
}

/* Scaled to the width of Inter, so that text does not move when Inter arrives. */
@font-face {
  font-family: 'Inter Fallback';
  size-adjust: 107%;
  src: local('Arial'), local('Liberation Sans'), local('Roboto');
}

@font-face {
  font-family: 'Inter Fallback';
  font-weight: 600 700;
  size-adjust: 101%;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('Roboto Bold');
}

:root {
  --pink: #ffd9e0;
  --lavender: #ece9fb;
  --mint: #d9f5df;
  --surface: #fff;
  --divider: #e4e9f2;
  --outline: #8690a8;
  --text: #2e3a59;
  --secondary-text: #55617d;
  --primary: #2563b8;
  --primary-tint: #e6effc;
  --accent: #b4304f;
  --accent-tint: #ffebef;
  --success: #1b6e43;
  --success-tint: #e1f5e8;
  --warning: #8a5200;
  --warning-tint: #fff2db;
  --error: #b3261e;
  --error-tint: #fdecea;
  --shadow: 0 4px 16px rgba(46, 58, 89, 0.08);
  --scrim: rgba(46, 58, 89, 0.55);
  --small-text: 0.8824rem;
  --gutter: 16px;
  /* 17 px at the browser's default size. */
  font:
    106.25%/1.4 Inter,
    'Inter Fallback',
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--lavender);
  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  overflow-wrap: break-word;
}

/* iOS ignores background-attachment: fixed. */
body::before {
  content: '';
  position: fixed;
  z-index: -1;
  top: 0;
  left: 0;
  width: 100%;
  height: 100vh;
  background: linear-gradient(135deg, var(--pink), var(--lavender), var(--mint));
}

ul {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.65rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
  text-wrap: pretty;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

h1:focus,
main:focus,
.alert:focus {
  outline: 0;
}

.sprite,
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 1.1em;
  height: 1.1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.art {
  display: block;
  width: 100%;
  height: 100%;
}

.photo {
  flex: none;
  width: 72px;
  height: 72px;
  overflow: hidden;
  border-radius: 12px;
  object-fit: contain;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 1200px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 var(--gutter);
}

main {
  flex: 1;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  padding: 12px 0;
}

.top-bar .text-link {
  margin-right: -8px;
  font-size: var(--small-text);
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: auto;
  font-weight: 600;
}

.brand .art {
  width: 38px;
  height: 38px;
}

.panel {
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  text-align: center;
}

.state > h1,
.state > h2,
.state > p {
  max-width: 100%;
  text-wrap: balance;
}

.state > h2 {
  font-size: 1.2rem;
  font-weight: 700;
}

.medallion {
  width: 120px;
  height: 120px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--lavender);
}

.full-page {
  justify-content: center;
  width: 100%;
  max-width: 520px;
  margin: 0 auto;
  padding: 16px 0 72px;
}

.full-page .medallion {
  width: 184px;
  height: 184px;
  margin-bottom: 8px;
  padding: 8px;
  background: var(--surface);
}

.full-page p,
.state.panel p {
  color: var(--secondary-text);
}

.state .button {
  margin: 8px 0;
  padding: 8px 32px;
}

.features {
  display: grid;
  gap: 12px;
  margin: 12px 0;
  text-align: left;
}

.features .panel {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px;
}

@media (max-width: 374px) {
  :root {
    --gutter: 12px;
  }
}

@media (min-width: 720px) {
  :root {
    --gutter: 24px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
