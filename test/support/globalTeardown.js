module.exports = function stopTestServer() {
  return globalThis.testServer.stop();
};
