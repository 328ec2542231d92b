// Our requests against the data box system's own schemas, and our readers on its recorded answers.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { boxId, dataBoxRoutes } from '@haler/contract/data-box';
import { readZfo } from '@haler/formats/zfo';
import { connectedOwner } from '../../../apps/server/src/areas/data-box/testing';
import { isds } from '../../../apps/server/src/outside/isds';
import { readAnswer, soapBody } from '../../../apps/server/src/outside/isds/soap';
import { startTestServer } from '../../../apps/server/src/testing';
import { shared } from '../shared';

const reference = (path: string) => shared(`reference/state/isds/${path}`);
const OPERATIONS = 8;

async function checkRequests() {
  const server = await startTestServer();
  try {
    const { owner, system, post, fetch } = await connectedOwner(server);
    await post('request');
    const { id } = await fetch();
    const reply = await owner.call(dataBoxRoutes.draftReply, {
      params: { letterId: id },
      body: { notesEn: 'I need 10 more days' },
    });
    system.nextSend = 'answerLost';
    await owner.call(dataBoxRoutes.sendReply, {
      params: { replyId: reply.id },
      body: { version: 1 },
    });
    await fetch();
    await server.platform.jobs.runScheduled();

    const { calls } = await server.standIn(isds);
    for (const { path, body } of calls) {
      const schema = reference(
        ['/df', '/DsManage'].includes(path) ? 'soap-db-own.xsd' : 'soap-dm-own.xsd',
      );
      execFileSync('xmllint', ['--noout', '--nonet', '--schema', schema, '-'], {
        input: body,
        stdio: 'pipe',
      });
    }
    assert.equal(new Set(calls.map(call => soapBody(call.body)?.name)).size, OPERATIONS);
  } finally {
    await server.close();
  }
}

function checkRecordings() {
  const messages = readdirSync(reference('recorded')).filter(name => name.endsWith('.zfo'));
  assert(messages.length > 0);
  for (const name of messages) {
    const { kind, envelope, files } = readZfo(readFileSync(reference(`recorded/${name}`)));
    assert(name.includes(kind) && name.includes(envelope.id), name);
    assert.equal(files.length === 0, kind === 'receipt');
    for (const box of [envelope.senderBox, envelope.recipientBox]) boxId.parse(box);
    for (const file of files.filter(one => one.name.endsWith('.pdf')))
      assert.equal(file.bytes.subarray(0, 4).toString(), '%PDF');
  }
  const answer = (name: string) =>
    readAnswer(200, readFileSync(reference(`recorded/${name}.xml`), 'utf8'));
  answer('GetOwnerInfoFromLogin-0000');
  assert.throws(() => answer('CreateMessageResponse-9005'), { reason: 'refused', code: '9005' });
}

export default async function dataBoxSystem() {
  checkRecordings();
  await checkRequests();
}
