import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_MAIL_BYTES } from '@haler/formats/mail';
import type { ImapFlow } from 'imapflow';
import type { Platform, Stop } from '../../platform';
import { isLoopback } from '../../platform/settings';
import { takeMail } from './take-mail';

const DONE_FOLDER = 'Handled';
/** In case the server announces nothing. */
const LOOK_MS = 60_000;
const RETRY_MS = { first: 1000, most: 60_000 };

async function createClient(url: URL): Promise<ImapFlow> {
  const { ImapFlow } = await import('imapflow');
  const secure = url.protocol === 'imaps:';
  return new ImapFlow({
    host: url.hostname,
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    // The password never travels in the clear beyond this machine.
    doSTARTTLS: secure ? undefined : !isLoopback(url.hostname),
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    logger: false,
  });
}

/** A message leaves the inbox only once it is stored, so a crash repeats it and never loses it. */
async function emptyInbox(platform: Platform, client: ImapFlow): Promise<void> {
  for (const number of (await client.search({ all: true }, { uid: true })) || []) {
    const uid = String(number);
    const query = { size: true, source: { maxLength: MAX_MAIL_BYTES } };
    const message = await client.fetchOne(uid, query, { uid: true });
    if (!message || !message.source) continue;
    try {
      if ((message.size ?? 0) <= MAX_MAIL_BYTES) await takeMail(platform, message.source);
      else platform.log.warn('a message was too large to read');
    } catch (err) {
      platform.log.error({ err }, 'a message stays in the inbox');
      continue;
    }
    if (!(await client.messageMove(uid, DONE_FOLDER, { uid: true })))
      throw new Error('The message was not moved');
  }
}

async function serveConnection(
  platform: Platform,
  url: URL,
  stopping: AbortSignal,
  connected: () => void,
) {
  const client = await createClient(url);
  let pause = new AbortController();
  const wake = () => pause.abort();
  const close = () => client.close();
  client.on('exists', wake).on('close', wake).on('error', wake);
  stopping.addEventListener('abort', close);
  try {
    if (stopping.aborted) return;
    await client.connect();
    await client.mailboxCreate(DONE_FOLDER);
    await client.mailboxOpen('INBOX');
    connected();
    while (client.usable && !stopping.aborted) {
      pause = new AbortController();
      await emptyInbox(platform, client);
      if (!pause.signal.aborted) client.idle().catch(wake);
      await sleep(LOOK_MS, undefined, { signal: pause.signal }).catch(() => undefined);
    }
  } finally {
    stopping.removeEventListener('abort', close);
    close();
  }
}

/** Reads the inbox until stopped, connecting again after any failure. */
export function watchInbox(platform: Platform, url: URL): Stop {
  const stopping = new AbortController();
  const { signal } = stopping;
  const watching = (async () => {
    let retryMs = RETRY_MS.first;
    while (!signal.aborted) {
      await serveConnection(platform, url, signal, () => (retryMs = RETRY_MS.first)).catch(err => {
        if (!signal.aborted) platform.log.warn({ err }, 'the mailbox is not answering');
      });
      await sleep(retryMs, undefined, { signal }).catch(() => undefined);
      retryMs = Math.min(retryMs * 2, RETRY_MS.most);
    }
  })();
  return async () => {
    stopping.abort();
    await watching;
  };
}
