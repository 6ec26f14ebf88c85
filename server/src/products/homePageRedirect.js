// The root, with an optional locale and index page: `/`, `/fr/`, `/gb/en`, `/fr-fr/index.html`.
const HOME_PATH = /^(\/[a-z]{2}([-_][a-z]{2})?){0,2}(\/(index|home|accueil|default)(\.\w+)?)?\/?$/i;
// Shops without URL rewriting serve products from the root: `/index.php?id_product=7`, `/?p=7`.
const PRODUCT_PARAMETER = /^(p|id|pid|sku|item|article)$|produ[ci]t/i;

function isHomePage(url) {
  const { pathname, searchParams } = new URL(url);
  return HOME_PATH.test(pathname) && ![...searchParams.keys()].some((key) => PRODUCT_PARAMETER.test(key));
}

/** Shops answer a dead product link with their home page, whose featured product is not the one asked for. */
export function isHomePageRedirect(requestedUrl, finalUrl) {
  // A short link such as `/ab` also matches HOME_PATH, so the paths are compared too.
  const wasHomePageRequested =
    isHomePage(requestedUrl) && new URL(requestedUrl).pathname === new URL(finalUrl).pathname;
  return isHomePage(finalUrl) && !wasHomePageRequested;
}
