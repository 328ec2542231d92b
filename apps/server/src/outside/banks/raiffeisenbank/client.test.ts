import { once } from 'node:events';
import { createServer } from 'node:https';
import { fetch } from 'undici';
import { expect, test, vi } from 'vitest';
import { fetchRaiffeisenbank } from '..';
import { createCertificate } from '../../certificates';

test('the owner’s certificate is presented in the TLS handshake', async () => {
  const [bank, owner] = await Promise.all(
    ['bank', 'owner'].map(name => createCertificate(name, new Date())),
  );
  let presented;
  const options = {
    key: bank.privateKey,
    cert: bank.certificate,
    requestCert: true,
    rejectUnauthorized: false,
  };
  const server = createServer(options, (request, response) => {
    presented = request.socket.getPeerCertificate().subject?.CN;
    response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${server.address().port}`;
  const endpoint = { url, fetch: (path, init) => fetch(url + path, init) };
  const account = { iban: 'CZ8755000000000630804003', currency: 'CZK' };
  const ask = () =>
    fetchRaiffeisenbank(endpoint, { clientId: 'c', ...owner }, account, {
      from: '2027-01-01',
      to: '2027-01-06',
    });
  try {
    // This server's own certificate is self-signed, which the client must not accept by default.
    await expect(ask()).rejects.toMatchObject({ problem: 'unavailable' });
    vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
    expect(await ask()).toEqual([]);
    expect(presented).toBe('owner');
  } finally {
    vi.unstubAllEnvs();
    server.close();
  }
});
