:root {
  --background: linear-gradient(135deg, #ffd9e0, #ece9fb, #d9f5df);
  --surface: #fff;
  --text: #2e3a59;
  --secondary-text: #55617d;
  --primary: #2563b8;
  --primary-tint: #e6effc;
  --shadow: 0 4px 16px rgb(46 58 89 / 8%);
}

body {
  max-width: 880px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background) fixed;
  color: var(--text);
  font:
    17px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
}

h2 {
  margin: 0;
  font-size: 20px;
}

p {
  margin: 8px 0;
}

img {
  width: 100%;
  height: auto;
  border-radius: 12px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  padding: 10px 16px;
  border-radius: 24px;
  background: var(--surface);
  font-weight: 600;
  text-decoration: none;
}

.card {
  margin: 16px 0;
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.secondary,
code {
  color: var(--secondary-text);
  font-size: 14px;
}

.code,
.hint {
  width: fit-content;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-tint);
}

.code,
.price {
  font-size: 28px;
  font-weight: 700;
}

.code {
  letter-spacing: 4px;
  user-select: all;
}

.catalogue {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 16px;
  margin-top: 24px;
}

.catalogue .card {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin: 0;
  padding: 12px;
  color: inherit;
  font-size: 15px;
  text-decoration: none;
}

.product {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 32px;
  align-items: center;
}
