const { once } = require('node:events');

module.exports = async () => {
  globalThis.halerServer.disconnect();
  await once(globalThis.halerServer, 'exit');
};
