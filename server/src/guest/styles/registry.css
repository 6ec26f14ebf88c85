.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 600px;
  margin: 8px auto 16px;
  text-align: center;
}

.hero > * {
  max-width: 100%;
}

.hero h1 {
  font-size: 2rem;
}

.date {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: 16px;
  color: var(--accent);
  background: var(--surface);
  font-size: var(--small-text);
  font-weight: 600;
}

.subtitle {
  font-size: 1.2rem;
  font-weight: 600;
}

.lead {
  line-height: 1.47;
  white-space: pre-line;
  text-wrap: pretty;
}

.birth-photo {
  margin-bottom: 8px;
  border: 6px solid var(--surface);
  border-radius: 32px;
  background: var(--surface);
  box-shadow: var(--shadow);
  object-fit: cover;
}

.overall-progress {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 4px;
  color: var(--secondary-text);
  font-size: var(--small-text);
}

.overall-progress progress {
  width: 140px;
  background: var(--surface);
}

.qr-code,
.budget-chips {
  display: none;
}

/* The menus are positioned against .filters, so that the scrolling row does not clip them. */
.filters {
  position: relative;
  z-index: 2;
  margin-bottom: 6px;
}

.chips {
  display: flex;
  gap: 8px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 6px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.menu {
  flex: none;
}

.menu[open] .chip .icon,
.disclosure[open] .icon {
  transform: rotate(180deg);
}

.menu-options {
  position: absolute;
  top: 100%;
  right: 0;
  left: 0;
  padding: 8px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 12px 32px -12px var(--scrim);
}

.menu-options a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}

.menu-options a:hover,
.menu-options [aria-current='true'] {
  color: var(--primary);
  background: var(--primary-tint);
}

.menu-options [aria-current='false'] .icon {
  display: none;
}

.state.panel {
  max-width: 600px;
  margin: 0 auto 16px;
}

.footer {
  max-width: 600px;
  margin: 32px auto 0;
  padding-bottom: calc(24px + env(safe-area-inset-bottom));
  color: var(--secondary-text);
  font-size: var(--small-text);
  text-align: center;
}

@media (max-width: 374px) {
  .brand:not(:nth-last-child(2)) span {
    display: none;
  }

  .hero h1 {
    font-size: 1.65rem;
  }

  /* Narrower chips leave the next one in sight, which shows that the row scrolls. */
  .chips .chip {
    padding: 0 8px;
  }

  .chips {
    gap: 6px;
  }
}

@media (min-width: 720px) {
  .hero {
    gap: 12px;
    margin: 16px auto 24px;
  }

  .hero h1 {
    font-size: 3rem;
    line-height: 1.1;
  }

  .lead {
    font-size: 1.12rem;
  }

  .overall-progress progress {
    width: 250px;
  }

  .filters {
    margin-bottom: 12px;
  }

  .chips {
    flex-wrap: wrap;
    overflow: visible;
  }

  .menu {
    position: relative;
  }

  .menu-options {
    top: 52px;
    right: auto;
    width: 260px;
  }

  #menu-sort {
    margin-left: auto;
  }

  #menu-sort .menu-options {
    right: 0;
    left: auto;
  }
}

@media (min-width: 1200px) {
  .budget-chips {
    display: flex;
    gap: 8px;
    margin-right: auto;
  }

  #menu-budget {
    display: none;
  }

  #menu-sort {
    margin-left: 0;
  }
}
