// Debian's Dovecot (package dovecot-imapd) on loopback, with one mailbox in a scratch folder.
import { execFileSync } from 'node:child_process';
import { chmod, chown, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { ImapFlow } from 'imapflow';
import { freePort } from '../programs';
import { startProgram } from './start-program';

const AUTHSERV_ID = 'mail.haler.test';
const AUTH = { user: 'inbox', pass: 'secret' };

export async function startDovecot() {
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'haler-dovecot-')), freePort()]);
  // Dovecot refuses to keep mail as root.
  const asRoot = userInfo().uid === 0;
  const user = asRoot ? 'dovecot' : userInfo().username;
  const id = (flag: string) => execFileSync('id', [flag, user]).toString().trim();
  await chmod(folder, 0o755);
  await mkdir(join(folder, 'mail'));
  await chown(join(folder, 'mail'), Number(id('-u')), Number(id('-g')));
  const config = join(folder, 'dovecot.conf');
  await writeFile(
    config,
    `protocols = imap
listen = 127.0.0.1
ssl = no
shutdown_clients = yes
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
default_internal_user = ${user}
default_internal_group = ${id('-gn')}
default_login_user = ${asRoot ? 'dovenull' : user}
first_valid_uid = 1
mail_location = maildir:${folder}/mail/inbox
passdb {
  driver = static
  args = password=${AUTH.pass}
}
userdb {
  driver = static
  args = uid=${id('-u')} gid=${id('-g')} home=${folder}/mail
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
`,
  );

  async function session<T>(work: (client: ImapFlow) => Promise<T>): Promise<T> {
    const client = new ImapFlow({
      host: '127.0.0.1',
      port,
      secure: false,
      auth: AUTH,
      logger: false,
    });
    client.on('error', () => undefined);
    try {
      await client.connect();
      return await work(client);
    } finally {
      client.close();
    }
  }

  const launch = () =>
    startProgram('dovecot', ['-F', '-c', config], {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: 'inherit',
      ready: () => session(async () => true),
    });
  let halt = await launch();

  return {
    /** The server's settings for this mailbox. */
    env: {
      IMAP_URL: `imap://${AUTH.user}:${AUTH.pass}@127.0.0.1:${port}`,
      MAILBOX_ADDRESS: 'inbox@haler.test',
      MAILBOX_AUTHSERV_ID: AUTHSERV_ID,
    },
    /** Delivers as a mail server would, with its own verdict on top: a pass for `signedBy`, or none. */
    deliver(message: string | Buffer, { to, signedBy }: { to: string; signedBy?: string }) {
      const verdict = signedBy ? `dkim=pass header.d=${signedBy}` : 'dkim=none';
      const added = `Delivered-To: ${to}\r\nAuthentication-Results: ${AUTHSERV_ID}; ${verdict}\r\n`;
      return session(client =>
        client.append('INBOX', Buffer.concat([Buffer.from(added), Buffer.from(message)])),
      );
    },
    count: (name = 'INBOX') =>
      session(async client => {
        const status = await client.status(name, { messages: true });
        return status ? status.messages : undefined;
      }),
    /** Ends every connection, as an outage does. */
    async restart() {
      await halt();
      halt = await launch();
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
