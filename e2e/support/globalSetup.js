const { spawnServer } = require('../../test/support/spawnServer');

module.exports = async function startTestServer() {
  const server = await spawnServer();
  process.env.TEST_API_URL = server.url;
  return server.stop;
};
