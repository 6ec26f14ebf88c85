const { spawnServer } = require('./spawnServer');

module.exports = async function startTestServer() {
  globalThis.testServer = await spawnServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
};
