const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async function startTestServer() {
  const { forkTestServer } = requireTypeScript('../../dev/test/forkTestServer.ts', module.filename);
  globalThis.stopTestServer = await forkTestServer();
};
