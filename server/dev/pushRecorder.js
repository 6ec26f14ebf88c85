/** A `pushSender` that keeps what it is given in `pushes`, oldest first. */
export function createPushRecorder() {
  const pushes = [];
  return {
    pushes,
    async send(push) {
      pushes.push({ ...push, sentAt: new Date().toISOString() });
      return { isTokenInvalid: false };
    },
  };
}
