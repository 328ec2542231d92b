import type { Day } from '@haler/core';
import { ZfoError, readZfo } from '@haler/formats/zfo';
import {
  AppError,
  audit,
  found,
  invalidField,
  lockKey,
  pragueInstant,
  sha256,
  type FileContent,
  type Scope,
} from '../../platform';
import {
  addEnvelope,
  addLetter,
  findBySource,
  keep,
  keepMessage,
  keepZfo,
  legalDelivery,
  saveLetter,
  timesOf,
} from './store-letter';
import type { Letter } from './tables';
import { takeInLetter } from './take-in-letter';

interface Dates {
  arrivedOn?: Day;
  deliveredOn?: Day;
}

const ASN1_SEQUENCE = 0x30;
const SIGNATURES = {
  'application/pdf': '%PDF',
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG',
};

async function queueReading(scope: Scope, letter: Letter): Promise<Letter> {
  await audit(scope, 'letter.uploaded', letter.id);
  await scope.platform.jobs.enqueue(takeInLetter, {
    companyId: scope.companyId,
    letterId: letter.id,
    uploaded: true,
  });
  return letter;
}

function openZfo(bytes: Uint8Array) {
  try {
    return readZfo(bytes);
  } catch (error) {
    throw error instanceof ZfoError ? new AppError('letter_file_unknown') : error;
  }
}

function addZfo(scope: Scope, bytes: Uint8Array): Promise<Letter> {
  const zfo = openZfo(bytes);
  const { kind, envelope } = zfo;
  return scope.transact(async tx => {
    await lockKey(tx, `letter:${scope.companyId}:${envelope.id}`);
    const known = await findBySource(scope, envelope.id);
    if (kind === 'receipt' && known) {
      const receipt = known.receipt ?? (await keepZfo(scope, `dorucenka-${envelope.id}`, bytes));
      return saveLetter(scope, known.id, {
        receipt,
        deliveredAt: known.deliveredAt ?? timesOf(scope, envelope).deliveredAt,
      });
    }
    if (kind !== 'received') throw new AppError('letter_not_received');
    if (known?.original) return known;
    return queueReading(
      scope,
      await keepMessage(scope, known ?? found(await addEnvelope(scope, envelope)), bytes, zfo),
    );
  });
}

function addDocument(
  scope: Scope,
  file: FileContent,
  { arrivedOn, deliveredOn }: Dates,
): Promise<Letter> {
  const head = Buffer.from(file.bytes.subarray(0, 8)).toString('latin1');
  const contentType = Object.entries(SIGNATURES).find(([, signature]) =>
    head.startsWith(signature),
  )?.[0];
  if (!contentType) throw new AppError('letter_file_unknown');
  if (!arrivedOn) throw invalidField('arrivedOn', 'required');
  if (arrivedOn > scope.today()) throw invalidField('arrivedOn', 'letter_date_in_future');
  if (deliveredOn && deliveredOn > scope.today())
    throw invalidField('deliveredOn', 'letter_date_in_future');
  if (deliveredOn && deliveredOn < arrivedOn)
    throw invalidField('deliveredOn', 'letter_delivered_before_arrival');

  const receivedAt = pragueInstant(arrivedOn, '12:00');
  const times = {
    receivedAt,
    deliveredAt: legalDelivery(
      receivedAt,
      deliveredOn ? pragueInstant(deliveredOn, '12:00') : null,
    ),
  };
  const sourceKey = sha256(file.bytes);
  return scope.transact(async () => {
    const letter = await addLetter(scope, {
      sourceKey,
      sender: '',
      subject: file.name.replace(/\.\w+$/, ''),
      ...times,
    });
    // Adding the same file again is how its dates are corrected.
    if (!letter) return saveLetter(scope, found(await findBySource(scope, sourceKey)).id, times);
    return queueReading(
      scope,
      await saveLetter(scope, letter.id, {
        attachments: [await keep(scope, { ...file, contentType })],
      }),
    );
  });
}

/** A ZFO file brings its own dates; a PDF or photo needs the user's. */
export const uploadLetter = (scope: Scope, file: FileContent, dates: Dates) =>
  file.bytes[0] === ASN1_SEQUENCE ? addZfo(scope, file.bytes) : addDocument(scope, file, dates);
