import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import {
  AppError,
  DAY_MS,
  audit,
  defineJob,
  forEachCompany,
  requirePermission,
  type Scope,
} from '../../platform';
import { inBox } from './session';
import { findBox, saveBox } from './settings';
import { addEnvelope, findBySource, saveLetter, timesOf } from './store-letter';
import { dataBoxes, letters } from './tables';
import { takeInLetter } from './take-in-letter';

// A message can show up in the list a while after the time that it bears.
const OVERLAP_MS = 3 * DAY_MS;
const ERASED = 9;
// Not permitted; the box is disabled. Any other code may pass, and must not stop fetching for good.
const SHUT_OUT = ['1004', '1201'];

const isShutOut = ({ code, values }: AppError) =>
  code === 'data_box_certificate_refused' || SHUT_OUT.includes(String(values?.code));

async function listAndStore(scope: Scope): Promise<number> {
  const { clock, jobs } = scope.platform;
  const { companyId } = scope;
  const startedAt = clock.now();
  const last = (await findBox(scope))?.lastFetchedAt;
  const envelopes = await inBox(scope, client =>
    client.listReceivedAndDeliver(last ? new Date(last.getTime() - OVERLAP_MS) : null),
  );

  return scope.transact(async tx => {
    const unopened = await tx
      .select({ id: letters.id })
      .from(letters)
      .where(
        and(
          eq(letters.companyId, companyId),
          isNull(letters.original),
          isNotNull(letters.senderBox),
          inArray(letters.content, ['locked', 'unreadable']),
        ),
      );
    const toTakeIn = unopened.map(letter => letter.id);
    let added = 0;
    for (const envelope of envelopes.filter(one => one.status !== ERASED)) {
      const letter = await addEnvelope(scope, envelope);
      if (letter) {
        added++;
        toTakeIn.push(letter.id);
      } else {
        const known = await findBySource(scope, envelope.id);
        if (known && !known.deliveredAt)
          await saveLetter(scope, known.id, timesOf(scope, envelope));
      }
    }
    for (const letterId of toTakeIn)
      await jobs.enqueue(takeInLetter, {
        companyId,
        letterId,
        unattended: scope.actor.via === 'system',
      });
    await saveBox(scope, { lastFetchedAt: startedAt, problem: null });
    await audit(scope, 'data-box.fetched', null, { added });
    return added;
  });
}

/** Legally delivers every waiting message, so only the owner, or the owner's rule, may call it. */
export async function fetchInbox(scope: Scope): Promise<{ added: number }> {
  requirePermission(scope, 'manage');
  try {
    return { added: await listAndStore(scope) };
  } catch (error) {
    if (error instanceof AppError && error.code !== 'data_box_not_connected') {
      await saveBox(scope, {
        problem: isShutOut(error) ? 'data_box_certificate_refused' : 'data_box_unavailable',
      });
    }
    throw error;
  }
}

export const fetchInboxes = defineJob({
  name: 'fetch-data-boxes',
  schedule: { everyMinutes: 240 },
  slow: true,
  retries: 0,
  async run(platform) {
    const boxes = await platform.db.statement(tx =>
      tx
        .select({ companyId: dataBoxes.companyId, problem: dataBoxes.problem })
        .from(dataBoxes)
        .where(and(eq(dataBoxes.autoFetch, true), isNotNull(dataBoxes.connection))),
    );
    // Trying a refused certificate again and again gets the box blocked.
    const usable = boxes.filter(box => box.problem !== 'data_box_certificate_refused');
    await forEachCompany(
      platform,
      usable.map(box => box.companyId),
      fetchInbox,
    );
  },
});
