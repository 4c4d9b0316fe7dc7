const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};
