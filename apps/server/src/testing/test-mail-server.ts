import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipients: string[] };

/** A real SMTP server on loopback. It refuses for good every address that starts `refused`. */
export async function startTestMailServer() {
  const received: ReceivedMail[] = [];
  const state = { down: false };
  const refusal = (responseCode: number, text: string) =>
    Object.assign(new Error(text), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(state.down ? refusal(421, 'Try later') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused') ? refusal(550, 'No such user') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(mail => {
        received.push({ ...mail, recipients: envelope.rcptTo.map(to => to.address) });
        done();
      }, done);
    },
  });
  const listener = smtp.on('error', () => undefined).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    received,
    to: (address: string) => received.filter(mail => mail.recipients.includes(address)),
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  });
}
