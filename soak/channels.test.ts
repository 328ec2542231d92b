import { randomInt } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { channelRoutes } from '@haler/contract/channels';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../apps/server/src/testing';
import { openBooks } from '../apps/server/src/testing/books';
import { composeMail, replyTo } from '../apps/server/src/testing/made-up-mail';
import { startDovecot } from '../tools/conformance/dovecot';
import { matrixUser } from '../tools/conformance/matrix-user';
import { startSynapse } from '../tools/conformance/synapse';
import { eventually } from '../tools/programs';
import {
  allDocuments,
  counters,
  halerProcess,
  mailServer,
  oneTo,
  scratchFolder,
} from './support/haler';
import { startPostgres } from './support/services';

const SECRET_KEY = 'a made-up key of thirty-two letters';
const invoice = amount => `Invoice Nord Corp ${amount} for consulting`;
const amounts = async owner =>
  (await allDocuments(owner))
    .map(one => `${one.number ? 'issued' : 'draft'} ${one.totalGross / 100}`)
    .sort();

async function homeserver() {
  const synapse = await startSynapse();
  onTestFinished(synapse.stop);
  return synapse;
}

async function linkedUser(synapse, haler, name = 'jana') {
  const owner = await haler.owner(`${name}@example.com`);
  await openBooks(owner);
  const person = await matrixUser(await synapse.register(name), synapse.bot.userId);
  onTestFinished(person.stop);
  await eventually(async () => (await person.botDevices())[0]?.crossSigned, 120);
  const chat = await person.openChat();
  const { code } = await owner.call(channelRoutes.createCode, {
    body: { companyId: owner.companyId },
  });
  expect(await chat.ask(code)).toMatch(/now linked/);
  return { owner, person, chat };
}

async function hearIssued(chat) {
  expect((await chat.hear(180)).body).toMatch(/issued/i);
  expect((await chat.hearFile()).toString('latin1', 0, 4)).toBe('%PDF');
  await chat.hearFile();
}

/** Answers come in order, so anything doubled would come before this one. */
async function expectNothingMore(chat) {
  await chat.send({ msgtype: 'm.audio', body: 'voice.ogg', url: 'mxc://haler.test/voice' });
  expect((await chat.hear(180)).body).toMatch(/recordings/);
}

async function newDevice(person, old) {
  await eventually(async () => {
    const [device] = await person.botDevices();
    return device?.crossSigned && device.id !== old.id;
  }, 120);
  // The user's app hears of it by its next sync.
  await sleep(3000);
}

test('kills at any moment of a conversation lose nothing and double nothing', async () => {
  const synapse = await homeserver();
  const haler = await halerProcess(synapse.env);
  await haler.start();
  const { owner, person, chat } = await linkedUser(synapse, haler);
  const devices = await person.botDevices();
  async function writeAndKill(text) {
    await chat.write(text);
    await sleep(randomInt(900));
    await haler.stop();
    await haler.start();
  }
  const wanted = [101, 102, 103, 104, 105];
  for (const amount of wanted) {
    // Each round brings the bot a new room key, which the kill must not lose.
    await person.client.getCrypto().forceDiscardSession(chat.roomId);
    await writeAndKill(invoice(amount));
    expect((await chat.hear(180)).body).toContain(String(amount));
    await writeAndKill('yes');
    await hearIssued(chat);
  }
  await expectNothingMore(chat);
  expect(await amounts(owner)).toEqual(wanted.map(amount => `issued ${amount}`));
  expect(counters(await allDocuments(owner))).toEqual(oneTo(wanted.length));
  expect(await person.botDevices()).toEqual(devices);
});

test('a repeated event, messages at once, an outage and a flood', async () => {
  const synapse = await homeserver();
  const haler = await halerProcess(synapse.env);
  await haler.start();
  const { owner, person, chat } = await linkedUser(synapse, haler);

  // The same encrypted event again, under a new id.
  const { event_id } = await chat.write(invoice(200));
  await chat.hear();
  await Promise.all([chat.write('yes'), chat.write('yes')]);
  await hearIssued(chat);
  await chat.hear();
  const { content } = await person.client.fetchRoomEvent(chat.roomId, event_id);
  const route = `/rooms/${encodeURIComponent(chat.roomId)}/send/m.room.encrypted/again`;
  await person.client.http.authedRequest('PUT', route, undefined, content);
  await expectNothingMore(chat);
  expect(await amounts(owner)).toEqual(['issued 200']);

  // A yes written before its summary came confirms nothing. Nor is it lost behind 120 newer events.
  await haler.stop('SIGTERM');
  await chat.write(invoice(300));
  await chat.write('yes');
  for (let i = 0; i < 120; i++) await chat.send({ msgtype: 'm.notice', body: 'noise' });
  await haler.start();
  expect((await chat.hear()).body).toMatch(/300[^]*1\. Issue/);
  expect((await chat.hear()).body).toMatch(/300[^]*1\. Issue/);
  expect(await amounts(owner)).toEqual(['draft 300', 'issued 200']);

  await chat.write('yes');
  await synapse.outage(() => sleep(20_000));
  await hearIssued(chat);
  await expectNothingMore(chat);
  expect(await amounts(owner)).toEqual(['issued 200', 'issued 300']);

  // The flood's last answers wait for the next minute; another user's do not.
  const other = await linkedUser(synapse, haler, 'petr');
  for (let i = 0; i < 130; i++) await chat.write('help');
  expect(await other.chat.ask(invoice(400))).toContain('400');
  expect(chat.unheard()).toBeLessThan(130);
  for (let i = 0; i < 130; i++) await chat.hear(180);
});

test('of two processes one serves each channel, and the other takes over', async () => {
  const [synapse, dovecot, mail, postgres] = await Promise.all([
    homeserver(),
    startDovecot(),
    mailServer(),
    startPostgres(),
  ]);
  onTestFinished(dovecot.stop);
  const env = {
    SECRET_KEY,
    DATA_DIR: scratchFolder(),
    ...synapse.env,
    ...dovecot.env,
    ...mail.env,
    ...postgres.env,
  };
  const [first, second] = [await halerProcess(env), await halerProcess(env)];
  await first.start();
  await second.start();
  const { owner: onFirst, person, chat } = await linkedUser(synapse, first);
  const owner = new ApiClient(second.url, onFirst.token, onFirst.companyId);
  const from = 'jana@example.com';
  const { address: to } = await owner.call(channelRoutes.linkMail, {
    body: { companyId: owner.companyId },
  });
  async function mailTwice(letter) {
    const before = mail.received.length;
    const message = await composeMail({ from, to, ...letter });
    await Promise.all([1, 2].map(() => dovecot.deliver(message, { to, signedBy: 'example.com' })));
    return eventually(() => mail.received[before], 400);
  }

  expect(await chat.ask(invoice(500))).toContain('500');
  const summary = await mailTwice({ text: invoice(600) });
  await sleep(1000);
  await first.stop();
  await chat.write('yes');
  await hearIssued(chat);
  expect((await mailTwice(replyTo(summary, 'Yes'))).attachments).toHaveLength(2);
  await expectNothingMore(chat);
  expect(await amounts(owner)).toEqual(['issued 500', 'issued 600']);
  expect(mail.received).toHaveLength(2);
  expect(await person.botDevices()).toHaveLength(1);

  const database = new pg.Client(postgres.env.DATABASE_URL);
  await database.connect();
  const { rows } = await database.query('select sealed_record from matrix_keys');
  await database.end();
  expect(rows.length).toBeGreaterThan(5);
  for (const row of rows)
    expect(Buffer.from(row.sealed_record, 'base64').includes('matrix-sdk')).toBe(false);
});

test('when its device is signed out, the bot makes a new one and links stay', async () => {
  const synapse = await homeserver();
  const haler = await halerProcess(synapse.env);
  await haler.start();
  const { person, chat } = await linkedUser(synapse, haler);
  const [old] = await person.botDevices();
  const operator = await matrixUser(synapse.bot, synapse.bot.userId);
  operator.stop();
  await operator.client.http.authedRequest('POST', '/logout/all', undefined, {});
  await newDevice(person, old);
  expect(await chat.ask(invoice(700))).toContain('700');
});

test('after a restore from a backup, nothing said since is acted on again', async () => {
  const synapse = await homeserver();
  const env = { ...synapse.env, SECRET_KEY };
  const [before, after] = [await halerProcess(env), await halerProcess(env)];
  await before.start();
  const { owner, person, chat } = await linkedUser(synapse, before);
  const [old] = await person.botDevices();
  await chat.ask(invoice(800));
  const backup = await before.command('backup', join(scratchFolder(), 'backup'));
  await chat.write('yes');
  await hearIssued(chat);
  await before.stop();

  await after.command('restore', backup);
  await after.start();
  await newDevice(person, old);
  await expectNothingMore(chat);
  expect(await amounts(new ApiClient(after.url, owner.token, owner.companyId))).toEqual([
    'draft 800',
  ]);
});
