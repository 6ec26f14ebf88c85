button,
input,
select,
textarea {
  font: inherit;
}

button {
  border: 0;
  background: none;
}

summary {
  list-style: none;
}

summary::-webkit-details-marker {
  display: none;
}

.button,
.text-link,
.chip,
.given-label {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: 26px;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}

.button,
.text-link,
.chip {
  cursor: pointer;
  transition: transform 0.15s;
  -webkit-tap-highlight-color: transparent;
}

.button:active,
.text-link:active,
.chip:active {
  transform: scale(0.96);
}

/* Transparent borders become visible in high-contrast mode. */
.button,
.given-label {
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  color: var(--surface);
  background: var(--primary);
}

.destructive {
  background: var(--error);
}

.text-link {
  padding: 4px 8px;
  color: var(--primary);
}

.chip {
  flex: none;
  gap: 4px;
  padding: 0 13px;
  border: 1px solid transparent;
  color: var(--text);
  background: var(--surface);
  font-size: var(--small-text);
  font-weight: 500;
  white-space: nowrap;
}

.chip.is-selected {
  color: var(--surface);
  background: var(--text);
}

[aria-busy] {
  cursor: progress;
  animation: pulse 0.7s 0.15s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.6;
  }
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.9);
  }

  .text-link:hover,
  .chip:hover {
    text-decoration: underline;
  }
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  -webkit-appearance: none;
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--success);
  transition: width 0.4s;
}

progress::-moz-progress-bar {
  background: var(--success);
}

.field {
  display: grid;
  gap: 6px;
}

label {
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  background: var(--surface);
  resize: vertical;
}

.select {
  position: relative;
}

.select select {
  -webkit-appearance: none;
  appearance: none;
}

.select .icon {
  position: absolute;
  top: calc(50% - 0.55em);
  right: 14px;
  pointer-events: none;
}

::placeholder {
  color: var(--secondary-text);
  opacity: 1;
}

.field :focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-weight: 500;
}

.hint {
  color: var(--secondary-text);
  font-size: var(--small-text);
}

.alert {
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--error);
  background: var(--error-tint);
}

.alert strong {
  display: block;
}

.primary {
  color: var(--primary);
  background: var(--primary-tint);
}

.accent {
  color: var(--accent);
  background: var(--accent-tint);
}

.success {
  color: var(--success);
  background: var(--success-tint);
}

.warning,
.toasts #offline-banner {
  color: var(--warning);
  background: var(--warning-tint);
}

.toasts {
  position: fixed;
  z-index: 3;
  right: 16px;
  bottom: calc(16px + env(safe-area-inset-bottom));
  left: 16px;
  max-width: 480px;
  margin: 0 auto;
  pointer-events: none;
}

.toasts p {
  margin-top: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  color: var(--surface);
  background: var(--text);
  box-shadow: var(--shadow);
  animation: rise 0.25s;
}

@keyframes rise {
  from {
    transform: translateY(32px);
  }
}
