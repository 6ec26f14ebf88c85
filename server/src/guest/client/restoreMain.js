// The server never receives the link's fragment, so the form has to carry it.
if (location.hash) {
  const input = document.getElementById('link');
  input.value = location.href;
  input.closest('.field').hidden = true;
  // Keeps the tokens when the guest changes language.
  document.querySelector('[hreflang]').hash = location.hash;
}
