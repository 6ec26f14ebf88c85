dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100% - 24px);
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 28px 28px 0 0;
  color: inherit;
  overscroll-behavior: contain;
  animation: rise 0.25s;
}

dialog:not([open]) {
  display: none;
}

/* Touch screens only: hiding a desktop scrollbar would shift the page. */
@media (hover: none) {
  body:has(> dialog[open]) {
    overflow: hidden;
  }
}

/* Older browsers give ::backdrop no custom properties, and keep their own tint. */
@supports (color: light-dark(red, red)) {
  dialog::backdrop {
    background: var(--scrim);
  }
}

.sheet-page {
  width: 100%;
  max-width: 480px;
  margin: 8px auto 32px;
}

.sheet,
.sheet form {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.sheet {
  position: relative;
  padding: 24px 20px calc(20px + env(safe-area-inset-bottom));
  background: var(--surface);
}

.sheet-page .sheet {
  border-radius: 20px;
  box-shadow: var(--shadow);
}

.sheet > h1,
.sheet > .item-heading {
  padding-right: 36px;
}

.sheet > h1 {
  font-size: 1.4rem;
}

.sheet strong {
  font-weight: 600;
}

.close-button {
  position: absolute;
  top: 16px;
  right: 12px;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: inherit;
  font-size: 1.3rem;
}

.close-button:hover {
  background: var(--divider);
}

.item-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}

/* The card shows a long name in full. Here it would push the form off the screen. */
.item-heading [dir] {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.item-heading h1 {
  font-size: 1.1765rem;
  letter-spacing: -0.01em;
}

.item-heading p {
  color: var(--secondary-text);
}

.disclosure summary {
  margin: -8px;
  text-align: left;
}

.disclosure .field {
  margin-top: 12px;
}

.copy-box {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 4px 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary-tint);
}

.copy-box button {
  margin: -11px -8px;
}

.copy-box p {
  grid-column: 1 / -1;
}

.copy-text {
  white-space: pre-line;
}

.copy-text a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: underline;
}

#privateLink {
  font-size: 0.7647rem;
  word-break: break-all;
  -webkit-user-select: all;
  user-select: all;
}

.gifts li {
  display: grid;
  gap: 6px;
  padding: 12px 0 8px;
  border-bottom: 1px solid var(--divider);
}

.gifts li:first-child {
  padding-top: 0;
}

.gift-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 0 -8px;
}

@media (min-width: 560px) {
  dialog {
    width: 480px;
    max-height: calc(100% - 48px);
    margin: auto;
    border-radius: 28px;
  }

  .sheet {
    padding: 24px;
  }
}
