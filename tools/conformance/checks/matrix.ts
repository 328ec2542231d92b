// The bot on a real homeserver, talked to by a real client.
import assert from 'node:assert/strict';
import { botRoutes } from '@haler/contract/bot';
import { channelRoutes } from '@haler/contract/channels';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { EventType, HistoryVisibility } from 'matrix-js-sdk';
import { sendNotice } from '../../../apps/server/src/areas/bot';
import { startTestServer } from '../../../apps/server/src/testing';
import { openBooks } from '../../../apps/server/src/testing/books';
import { paperPhoto, tillReceipt } from '../../../apps/server/src/testing/made-up-papers';
import { eventually } from '../../programs';
import { matrixUser } from '../matrix-user';
import { startSynapse } from '../synapse';

const NOT_PRIVATE = /^Others can read this room/;
const NOT_LINKED = /^This chat is not linked/;

export default async () => {
  const synapse = await startSynapse();
  const stops: (() => unknown)[] = [synapse.stop];
  try {
    const bridge = await synapse.register('bridge');
    const server = await startTestServer({ ...synapse.env, MATRIX_BRIDGES: bridge.userId });
    stops.unshift(server.close);
    const owner = await server.owner({ email: 'jana@example.com' });
    await openBooks(owner);
    const newCode = async () =>
      (await owner.call(channelRoutes.createCode, { body: { companyId: owner.companyId } })).code;
    const issued = async () =>
      (await owner.call(documentRoutes.list)).items.filter(one => one.number);
    const notify = async (key: string) => sendNotice(await owner.scope(), { key, text: () => key });
    const jana = await matrixUser(await synapse.register('jana'), synapse.bot.userId);
    stops.unshift(jana.stop);
    const petr = await matrixUser(await synapse.register('petr'), synapse.bot.userId);
    stops.unshift(petr.stop);
    await eventually(async () => (await jana.botDevices())[0]?.crossSigned);

    // Linking. The first message is written before the bot has joined.
    const chat = await jana.openChat();
    assert.match(await chat.ask('Who owes me?'), NOT_LINKED);
    const code = await newCode();
    assert.match(await chat.ask(code.toLowerCase()), /linked to jana@example.com/);
    const strangers = await petr.openChat({ encrypted: false });
    assert.match(await strangers.ask(code), /^That code is wrong/);

    // An invoice, confirmed by its number, comes back as its PDF and QR code.
    assert.match(await chat.ask('Invoice Nord Corp 5000 for consulting'), /5,000[^]*\n1\. Issue/);
    assert.deepEqual(await issued(), []);
    await chat.ask('1');
    const [invoice] = await issued();
    assert.equal(invoice?.totalGross, 500_000);
    const pdf = await owner.call(documentRoutes.pdf, { params: { documentId: invoice.id } });
    assert.deepEqual(await chat.hearFile(), pdf);
    assert.equal((await chat.hearFile()).toString('latin1', 1, 4), 'PNG');

    // An expense from an encrypted photo.
    await chat.sendPhoto(await paperPhoto(tillReceipt()));
    assert.match((await chat.hear()).body, /Sojka/);
    assert.deepEqual((await owner.call(expenseRoutes.list)).items, []);
    await chat.ask('yes');
    assert.equal((await owner.call(expenseRoutes.list)).items.length, 1);
    assert(jana.typists.has(synapse.bot.userId));
    await chat.send({ msgtype: 'm.audio', body: 'voice.ogg', url: 'mxc://haler.test/voice' });
    assert.match((await chat.hear()).body, /recordings/);

    // A yes that follows an edit, or replies to an older summary, only shows the summary again.
    const { event_id } = await chat.write('Invoice Nord Corp 700 for design');
    const older = await chat.hear();
    const edit = { 'm.relates_to': { rel_type: 'm.replace', event_id } };
    assert.match(await chat.ask('* Invoice Nord Corp 900 for design', edit), /edits/);
    assert.match(await chat.ask('yes'), /700/);
    assert.match(await chat.ask('make it 900'), /900/);
    const reply = { 'm.relates_to': { 'm.in_reply_to': { event_id: older.id } } };
    assert.match(await chat.ask('yes', reply), /900/);
    await chat.ask('cancel');
    assert.equal((await issued()).length, 1);

    // A listed bridge may listen in; anyone else silences the bot, and spoils a code.
    await owner.call(botRoutes.saveSettings, { body: { notices: true } });
    await jana.client.invite(chat.roomId, bridge.userId);
    await notify('A notice');
    assert.equal((await chat.hear()).body, 'A notice');
    await jana.client.invite(chat.roomId, petr.userId);
    await notify('An overheard notice');
    assert.match(await chat.ask('Who owes me?'), NOT_PRIVATE);
    const overheard = await newCode();
    assert.match(await chat.ask(overheard), NOT_PRIVATE);
    assert.match(await strangers.ask(overheard), /^That code is wrong/);
    await jana.client.kick(chat.roomId, petr.userId);
    assert.match(await chat.ask('Who owes me?'), /Nord Corp/);

    // Five tries, and then even a right code waits.
    for (let i = 0; i < 3; i++) assert.match(await strangers.ask('22222-33333'), /is wrong/);
    assert.match(await strangers.ask(await newCode()), /^Too many tries/);
    await petr.client.sendStateEvent(strangers.roomId, EventType.RoomHistoryVisibility, {
      history_visibility: HistoryVisibility.WorldReadable,
    });
    assert.match(await strangers.ask('Hello'), NOT_PRIVATE);

    // An unencrypted room, as many bridges make, works until its user leaves it.
    const plain = await jana.openChat({ encrypted: false });
    await plain.ask(await newCode());
    await plain.ask(`Send me invoice ${invoice.number}`);
    assert.deepEqual(await plain.hearFile(), pdf);
    await jana.client.leave(plain.roomId);
    await eventually(async () => (await owner.call(channelRoutes.list)).items.length === 1);

    const { items } = await owner.call(channelRoutes.list);
    assert.deepEqual(
      items.map(one => one.address),
      [jana.userId],
    );
    await owner.call(channelRoutes.unlink, { params: { chatId: items[0]?.id ?? '' } });
    assert.match(await chat.ask('Who owes me?'), NOT_LINKED);
  } finally {
    for (const stop of stops) await stop();
  }
};
