import { keyBy } from 'es-toolkit';
import { ServiceUnavailableError } from '../common/errors.js';
import { listRegistryStates } from './guestRepository.js';

const DEFAULT_OPTIONS = {
  maxStreamCount: 10_000,
  pollIntervalMs: 200,
  heartbeatIntervalMs: 15_000,
  // A live client reconnects. This frees the stream of one that vanished without closing its connection.
  maxStreamAgeMs: 30 * 60 * 1000,
};

// Events are about 40 bytes, so this much unsent data means that the client has stopped reading.
const MAX_BUFFERED_BYTES = 4096;

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  'Cache-Control': 'private, no-store, no-transform',
  'X-Accel-Buffering': 'no',
  // Frees the socket when the stream ends, so that a shutdown does not wait for it.
  Connection: 'close',
};

const formatEvent = (name, version) => `event: ${name}\ndata: {"version":${version}}\n\n`;

const isServedAt = (state, slug) =>
  state?.shareSlug === slug && state.status === 'active' && !state.deletedAt;

/** Holds this process's event streams, in one channel per slug, and tells them each new registry version. */
export function createStreamHub({ database, events, logger, clock }, options) {
  const { maxStreamCount, pollIntervalMs, heartbeatIntervalMs, maxStreamAgeMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  /** @type {Map<string, { slug: string, registryId: string, version: number, streams: Set<object> }>} */
  const channels = new Map();
  let streamCount = 0;
  let isPolling = false;
  let isStopped = false;

  function removeStream(channel, stream) {
    if (!channel.streams.delete(stream)) return;
    streamCount -= 1;
    if (channel.streams.size === 0) channels.delete(channel.slug);
  }

  function closeStream(channel, stream) {
    removeStream(channel, stream);
    stream.response.end();
    if (stream.response.writableLength > MAX_BUFFERED_BYTES) stream.response.destroy();
  }

  function closeChannel(channel) {
    for (const stream of channel.streams) closeStream(channel, stream);
  }

  function broadcast(channel, eventName) {
    const event = formatEvent(eventName, channel.version);
    for (const stream of channel.streams) {
      stream.response.write(event);
      if (stream.response.writableLength > MAX_BUFFERED_BYTES) closeStream(channel, stream);
    }
  }

  function publishVersion(channel, version) {
    if (version <= channel.version) return;
    channel.version = version;
    broadcast(channel, 'change');
  }

  function applyState(channel, state) {
    // Queries overlap, so a result can be older than the channel.
    if (state?.version < channel.version) return;
    publishVersion(channel, state?.version ?? channel.version + 1);
    if (!isServedAt(state, channel.slug)) closeChannel(channel);
  }

  async function checkChannels(selectedChannels) {
    if (selectedChannels.length === 0) return;
    try {
      const states = await listRegistryStates(
        database,
        selectedChannels.map((channel) => channel.registryId),
      );
      const statesById = keyBy(states, (state) => state.id);
      for (const channel of selectedChannels) applyState(channel, statesById[channel.registryId]);
    } catch (error) {
      // Heartbeats would tell these pages that they are up to date. Closed streams make them poll.
      if (!isStopped) logger.error({ error }, 'registry version query failed');
      selectedChannels.forEach(closeChannel);
    }
  }

  async function pollVersions() {
    if (isPolling) return;
    isPolling = true;
    await checkChannels([...channels.values()]);
    isPolling = false;
  }

  function sendHeartbeats() {
    const oldestOpenTime = clock.now() - maxStreamAgeMs;
    for (const channel of channels.values()) {
      for (const stream of channel.streams) {
        if (stream.openTime < oldestOpenTime) closeStream(channel, stream);
      }
      broadcast(channel, 'heartbeat');
    }
  }

  const timers = [
    setInterval(pollVersions, pollIntervalMs).unref(),
    setInterval(sendHeartbeats, heartbeatIntervalMs).unref(),
  ];
  events.on('registryChange', (registryId) =>
    checkChannels([...channels.values()].filter((channel) => channel.registryId === registryId)),
  );
  events.once('shutdown', () => {
    isStopped = true;
    timers.forEach(clearInterval);
    channels.forEach(closeChannel);
  });

  return {
    /** Starts a stream on `response`. Throws ServiceUnavailableError at the limit, and the page then polls. */
    openStream({ id: registryId, shareSlug: slug, version }, response) {
      if (isStopped || streamCount >= maxStreamCount) {
        throw new ServiceUnavailableError(`process is stopping or holds ${maxStreamCount} streams`, {
          retryAfterSeconds: 10,
        });
      }
      // The client left during the registry query, so no `close` event will follow.
      if (response.destroyed) return;

      const channel = channels.get(slug) ?? { slug, registryId, version, streams: new Set() };
      publishVersion(channel, version);
      const stream = { response, openTime: clock.now().getTime() };
      channel.streams.add(stream);
      channels.set(slug, channel);
      streamCount += 1;
      response.once('close', () => removeStream(channel, stream));
      response.writeHead(200, STREAM_HEADERS).write(formatEvent('change', channel.version));
    },
  };
}
