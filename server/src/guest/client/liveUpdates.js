import { addPageReturnListener } from './dom.js';

const POLL_INTERVAL_MS = 10_000;
// Two missed heartbeats.
const STREAM_TIMEOUT_MS = 35_000;
// Spreads the reconnections that follow a server restart.
const MAX_RECONNECT_DELAY_MS = 2000;

/**
 * Refreshes `registryPage` when the stream reports a newer version. One timer covers every failure: each event
 * postpones it, and when it fires the page polls and opens a new stream.
 */
export function startLiveUpdates(eventsUrl, registryPage) {
  let source;
  let timer;
  let hasEnded = false;

  function schedulePoll(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(pollAndConnect, delayMs);
  }

  function disconnect() {
    source?.close();
    clearTimeout(timer);
  }

  function connect() {
    disconnect();
    // Browsers allow six connections per server over HTTP/1.1, so background tabs hold none.
    if (document.hidden || hasEnded) return;

    let hasReceivedEvent = false;
    function handleEvent(event) {
      hasReceivedEvent = true;
      schedulePoll(STREAM_TIMEOUT_MS);
      registryPage.ensureVersion(JSON.parse(event.data).version);
    }

    source = new EventSource(eventsUrl);
    source.addEventListener('change', handleEvent);
    source.addEventListener('heartbeat', handleEvent);
    source.addEventListener('error', () => {
      source.close();
      if (hasReceivedEvent) schedulePoll(Math.random() * MAX_RECONNECT_DELAY_MS);
    });
    schedulePoll(POLL_INTERVAL_MS);
  }

  function pollAndConnect() {
    registryPage.refresh();
    connect();
  }

  addPageReturnListener(pollAndConnect);
  window.addEventListener('online', pollAndConnect);
  window.addEventListener('pagehide', disconnect);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) disconnect();
  });
  registryPage.events.addEventListener('end', () => {
    hasEnded = true;
    disconnect();
  });
  connect();
}
