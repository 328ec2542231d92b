import type { StoredFile } from '@haler/contract/files';
import { deliveryDay } from '@haler/core/deadlines';
import { oneLine } from '@haler/formats/text';
import type { Envelope, Zfo } from '@haler/formats/zfo';
import { readLetter } from '@haler/reading/letter';
import { and, eq } from 'drizzle-orm';
import {
  found,
  pragueDay,
  pragueInstant,
  storeFile,
  type FileContent,
  type FileRow,
  type Scope,
} from '../../platform';
import { letters, type Letter } from './tables';

const CONTENT_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  txt: 'text/plain',
  xml: 'application/xml',
};
const ZFO_TYPE = 'application/vnd.software602.filler.form-xml-zip';

export const extensionOf = (name: string) => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
export const describeFile = ({ id, name, contentType, size }: FileRow): StoredFile => ({
  id,
  name,
  contentType,
  size,
});
export const keep = async (scope: Scope, file: FileContent) =>
  describeFile(await storeFile(scope, file));
export const keepZfo = (scope: Scope, name: string, bytes: Uint8Array) =>
  keep(scope, { name: `${name}.zfo`, contentType: ZFO_TYPE, bytes });

export async function getLetterRow(scope: Scope, letterId: string): Promise<Letter> {
  return found(
    (await scope.transact(tx => tx.select().from(letters).where(eq(letters.id, letterId))))[0],
  );
}

export async function findBySource(scope: Scope, sourceKey: string): Promise<Letter | undefined> {
  const where = and(eq(letters.companyId, scope.companyId), eq(letters.sourceKey, sourceKey));
  return (await scope.transact(tx => tx.select().from(letters).where(where)))[0];
}

export async function saveLetter(
  scope: Scope,
  letterId: string,
  changes: Partial<Letter>,
): Promise<Letter> {
  return found(
    (
      await scope.transact(tx =>
        tx.update(letters).set(changes).where(eq(letters.id, letterId)).returning(),
      )
    )[0],
  );
}

/** The recorded delivery, or the tenth day where that is earlier. */
export function legalDelivery(
  arrivedAt: Date,
  recorded: Date | null,
  allowsFiction = true,
): Date | null {
  if (!recorded || !allowsFiction) return recorded;
  const day = deliveryDay(pragueDay(arrivedAt), pragueDay(recorded));
  return day < pragueDay(recorded) ? pragueInstant(day, '23:59:59') : recorded;
}

export function timesOf(scope: Scope, { arrivedAt, deliveredAt, allowsFiction }: Envelope) {
  const receivedAt = new Date(arrivedAt ?? deliveredAt ?? scope.platform.clock.now());
  return {
    receivedAt,
    deliveredAt: legalDelivery(
      receivedAt,
      deliveredAt ? new Date(deliveredAt) : null,
      allowsFiction,
    ),
  };
}

type NewLetter = Omit<typeof letters.$inferInsert, 'companyId' | 'reading'>;

/** Undefined if the letter is there already. Until its text is read, the subject stands for it. */
export async function addLetter(scope: Scope, letter: NewLetter): Promise<Letter | undefined> {
  const reading = {
    ...readLetter('', pragueDay(letter.receivedAt), letter.subject),
    mayHideDeadline: true,
  };
  const values = { ...letter, reading, companyId: scope.companyId };
  return (
    await scope.transact(tx => tx.insert(letters).values(values).onConflictDoNothing().returning())
  )[0];
}

export function addEnvelope(scope: Scope, envelope: Envelope) {
  const { id, senderBox, senderAddress, senderIsAuthority, senderReference, senderFileMark } =
    envelope;
  return addLetter(scope, {
    sourceKey: id,
    sender: oneLine(envelope.sender),
    subject: oneLine(envelope.subject),
    senderBox,
    senderAddress,
    senderIsAuthority,
    senderReference,
    senderFileMark,
    ...timesOf(scope, envelope),
  });
}

/** The system erases a message after 90 days, so ours may soon be the only copy. */
export function keepMessage(
  scope: Scope,
  letter: Letter,
  bytes: Uint8Array,
  { envelope, files }: Zfo,
) {
  return scope.transact(async () => {
    const attachments: StoredFile[] = [];
    for (const file of files) {
      const contentType = CONTENT_TYPES[extensionOf(file.name)] ?? 'application/octet-stream';
      attachments.push(
        await keep(scope, { name: oneLine(file.name).slice(-200), contentType, bytes: file.bytes }),
      );
    }
    const original = await keepZfo(scope, `zprava-${letter.sourceKey}`, bytes);
    return saveLetter(scope, letter.id, {
      attachments,
      original,
      content: 'reading',
      deliveredAt: letter.deliveredAt ?? timesOf(scope, envelope).deliveredAt,
    });
  });
}
