const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(require.resolve('./server.mts'), { execArgv: ['--import', 'tsx'] });
  const [ready] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!ready?.url) throw new Error('The test server did not start');
  Object.assign(process.env, { HALER_URL: ready.url, HALER_CONTROL: ready.control });
  globalThis.halerServer = server;
};
