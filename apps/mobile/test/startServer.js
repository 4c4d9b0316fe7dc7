const { fork } = require('node:child_process');

/** Starts the real server once for all test files. Each test creates its own company. */
module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('@workforce/server/test/serverProcess'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) =>
      reject(new Error(`the test server exited with code ${code}`)),
    );
  });
};
