import { readZfo } from '@haler/formats/zfo';
import { AppError, defineJob, systemScope, type Scope } from '../../platform';
import { mailLetter } from './mail-letter';
import { inBox } from './session';
import { getLetterRow, keepMessage, keepZfo, saveLetter } from './store-letter';
import type { Letter } from './tables';
import { understandLetter } from './understand-letter';

/** Each part is stored as soon as it comes, so that a retry downloads nothing twice. */
const download = (scope: Scope, letterId: string) =>
  inBox(scope, async client => {
    let letter = await getLetterRow(scope, letterId);
    if (!letter.original) {
      const bytes = await client.download('received', letter.sourceKey);
      letter = await keepMessage(scope, letter, bytes, readZfo(bytes));
    }
    if (letter.receipt) return;
    const bytes = await client.download('receipt', letter.sourceKey);
    await scope.transact(async () =>
      saveLetter(scope, letterId, {
        receipt: await keepZfo(scope, `dorucenka-${letter.sourceKey}`, bytes),
      }),
    );
  });

async function announce(scope: Scope, letter: Letter, unattended: boolean) {
  const { companyId, platform } = scope;
  if (letter.attachments.length > 0)
    await platform.jobs.enqueue(mailLetter, { companyId, letterId: letter.id, kind: 'copy' });
  if (unattended)
    await platform.jobs.enqueue(mailLetter, { companyId, letterId: letter.id, kind: 'arrived' });
}

interface Intake {
  companyId: string;
  letterId: string;
  /** The file is here already. */
  uploaded?: boolean;
  /** Fetched with nobody looking, so the owner must be told. */
  unattended?: boolean;
}

export const takeInLetter = defineJob<Intake>({
  name: 'take-in-letter',
  retries: 4,
  async run(platform, { companyId, letterId, uploaded, unattended = false }, { isLast }) {
    const scope = await systemScope(platform, companyId);
    const failure = uploaded
      ? null
      : await download(scope, letterId).then(
          () => null,
          (error: unknown) => error,
        );
    const isRefused = failure instanceof AppError && failure.code !== 'data_box_unavailable';
    const letter = await getLetterRow(scope, letterId);
    const willRetry = !isLast && !isRefused;

    if (letter.content === 'reading') {
      if (letter.attachments.length === 0 && failure) {
        if (willRetry) throw failure;
        await saveLetter(scope, letterId, { content: isRefused ? 'locked' : 'unreadable' });
      } else {
        await understandLetter(scope, letter).catch(error =>
          isLast ? saveLetter(scope, letterId, { content: 'unreadable' }) : Promise.reject(error),
        );
      }
      await announce(scope, letter, unattended);
    }
    if (failure && willRetry && letter.original) throw failure;
  },
});
