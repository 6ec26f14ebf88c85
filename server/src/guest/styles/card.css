.cards {
  display: grid;
  gap: 12px;
}

.card {
  position: relative;
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 10px 12px;
  padding: 12px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
  /* The browser skips the layout of cards that are off screen. */
  content-visibility: auto;
  contain-intrinsic-size: auto 320px auto 170px;
}

.card.is-own {
  box-shadow:
    inset 0 0 0 2px var(--success),
    var(--shadow);
}

.card .photo {
  width: 108px;
  height: 108px;
}

.is-taken .photo {
  opacity: 0.6;
}

.summary {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
}

.price span,
.detail {
  color: var(--secondary-text);
  font-size: var(--small-text);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 9px;
  border-radius: 12px;
  font-size: 0.7647rem;
  font-weight: 600;
}

.note,
.funding,
.actions {
  grid-column: 1 / -1;
}

.note {
  color: var(--secondary-text);
  white-space: pre-line;
}

.funding p {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: 6px;
}

.funding span {
  color: var(--secondary-text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px;
  font-size: 0.9412rem;
}

.actions .button,
.given-label {
  flex: 1 1 auto;
}

.given-label {
  color: var(--success);
  background: var(--success-tint);
}

@media (max-width: 374px) {
  .card .photo {
    width: 88px;
    height: 88px;
  }
}

@media (min-width: 720px) {
  .cards {
    grid-template-columns: repeat(auto-fill, minmax(12.5rem, 1fr));
    gap: 20px;
  }

  .card {
    display: flex;
    flex-direction: column;
    gap: 6px;
    contain-intrinsic-size: auto 200px auto 460px;
  }

  .card .photo {
    width: 100%;
    height: auto;
    margin-bottom: 6px;
    aspect-ratio: 1;
  }

  .summary,
  .card .note,
  .card .funding {
    padding: 0 4px;
  }

  .price {
    justify-content: space-between;
  }

  .badge:first-child {
    position: absolute;
    top: 20px;
    left: 20px;
    background: var(--surface);
    box-shadow: 0 0 0 1px var(--divider);
  }

  /* The height of a button and a link, so that the buttons of a row line up. */
  .actions {
    align-content: flex-start;
    min-height: 106px;
    margin-top: auto;
    padding-top: 6px;
  }

  .actions .button,
  .given-label {
    flex-basis: 100%;
  }
}

@media (min-width: 1000px) {
  .cards {
    grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  }
}
