// Leaving before the end of `load` would cut the page short.
// A browser may refuse to open an app without a tap, and the button then remains.
window.addEventListener('load', () =>
  setTimeout(() => location.assign(document.getElementById('app-link').href)),
);
