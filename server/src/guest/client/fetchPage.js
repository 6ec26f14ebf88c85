const TIMEOUT_MS = 15_000;

/** Returns the parsed page whatever its status, or null if there is no answer. */
export async function fetchPage(url, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      ...options,
      headers: { Accept: 'text/html' },
      signal: controller.signal,
    });
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

// Not `form.action` or `form.id`, which a field of the same name would shadow.
export const postForm = (form) =>
  fetchPage(form.getAttribute('action'), { method: 'POST', body: new URLSearchParams(new FormData(form)) });
