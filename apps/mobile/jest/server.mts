// The real server, on an in-memory database, for the phone's code to talk to.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startTestServer } from '../../server/src/testing/index.ts';

const server = await startTestServer();

const commands = {
  owner: async options => {
    const { token, companyId, user } = await server.owner(options);
    return { token, companyId, email: user.email };
  },
  token: async options => (await server.user(options)).token,
  lastCode: async ({ email }) => server.mail.to(email).at(-1).subject.match(/\d{6}/)[0],
};

const control = createServer(async (request, response) => {
  response.end(JSON.stringify(await commands[request.url.slice(1)](await json(request))));
}).listen(0, '127.0.0.1', () => {
  process.send({ url: server.url, control: `http://127.0.0.1:${control.address().port}` });
});

process.on('disconnect', () => server.close().then(() => process.exit()));
