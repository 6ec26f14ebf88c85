import { clamp } from 'es-toolkit';

// An edit time further than this ahead of the server comes from a change of the device's clock, not from latency.
const MAX_EDIT_TIME_LEAD_MS = 60_000;

/** @typedef {ReturnType<typeof createServerClock>} ServerClock */

/** Estimates the server's time from the device's. All times are in milliseconds since the epoch. */
export function createServerClock(getDeviceTime) {
  let offset = 0;
  let isSynchronized = false;
  let lastEditTime = 0;

  return {
    getDeviceTime,

    /** The server read its clock between `sentAt` and now, which bounds the offset on both sides. */
    synchronize({ serverTime, sentAt }) {
      offset = clamp(offset, serverTime - getDeviceTime(), serverTime - sentAt);
      isSynchronized = true;
      if (lastEditTime > serverTime + MAX_EDIT_TIME_LEAD_MS) lastEditTime = serverTime;
    },

    /** Returns a time later than both the previous edit's and `minTime`. */
    createEditTime(minTime) {
      lastEditTime = Math.max(getDeviceTime() + offset, lastEditTime + 1, minTime + 1);
      return lastEditTime;
    },

    getState: () => ({ offset, lastEditTime }),

    restoreState(state) {
      if (!isSynchronized) offset = state.offset;
      lastEditTime = state.lastEditTime;
    },
  };
}
