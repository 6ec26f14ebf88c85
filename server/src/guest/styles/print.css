@media print {
  :root {
    background: none;
    font-size: 10pt;
  }

  body::before,
  dialog,
  .top-bar a,
  .filters,
  .actions a,
  .footer,
  .toasts {
    display: none !important;
  }

  .page {
    display: block;
    min-height: 0;
    padding: 0;
  }

  .hero h1 {
    font-size: 24pt;
  }

  .overall-progress progress {
    background: var(--divider);
  }

  .qr-code {
    display: block;
    margin: 12px 0;
  }

  .qr-code svg {
    width: 32mm;
    margin-bottom: 8px;
  }

  .cards {
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  .card,
  .card.is-own {
    display: grid;
    align-content: start;
    gap: 4px 12px;
    border: 1px solid var(--outline);
    box-shadow: none;
    break-inside: avoid;
    content-visibility: visible;
  }

  .card .photo {
    width: 20mm;
    height: 20mm;
    margin: 0;
  }

  .badge:first-child {
    position: static;
  }

  .actions,
  .given-label {
    min-height: 0;
    padding: 0;
  }

  progress,
  .badge,
  .given-label {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
}
