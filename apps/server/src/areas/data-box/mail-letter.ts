import { addDays, fill, formatDay, sumBy, type Day } from '@haler/core';
import { explainLetter } from '@haler/reading/letter';
import { ne } from 'drizzle-orm';
import {
  defineJob,
  forEachCompany,
  getUser,
  isMailRefusal,
  loadFile,
  pragueDay,
  systemScope,
  type Mail,
  type Scope,
} from '../../platform';
import { getCompany } from '../companies';
import { findBox } from './settings';
import { getLetterRow, saveLetter } from './store-letter';
import { letters, type Letter } from './tables';
import { TEXTS } from './texts';
import { openLetters } from './todos';
import { datesOf } from './view-letter';

const MOST_MAILED_BYTES = 15 * 1024 * 1024;
const REMINDER_DAYS = 4;

function describe(scope: Scope, letter: Letter, language = scope.actor.language): string {
  const texts = TEXTS[language];
  const { watched, deadline, deadlineUnsure } = datesOf(letter);
  const { summary, action } = explainLetter(letter.reading, language);
  return [
    fill(texts.from, { sender: letter.sender }),
    letter.deliveredAt &&
      fill(texts.delivered, { date: formatDay(pragueDay(letter.deliveredAt), language) }),
    ...watched.map(day => fill(texts.deadline, { date: formatDay(day, language) })),
    deadlineUnsure && (deadline ? texts.checkDate : texts.checkLetter),
    `\n${summary} ${action}\n`,
    `${scope.platform.urls.public}/data-box/${letter.id}`,
    texts.notAdvice,
  ]
    .filter(Boolean)
    .join('\n');
}

/** In Czech, which accountants work in. */
async function copyFor(scope: Scope, letter: Letter, accountant: string): Promise<Mail> {
  const all = [...letter.attachments, ...(letter.original ? [letter.original] : [])];
  const mailed =
    [all, letter.attachments].find(files => sumBy(files, file => file.size) <= MOST_MAILED_BYTES) ??
    [];
  const files = await Promise.all(mailed.map(file => loadFile(scope, file.id)));
  return {
    to: [accountant],
    subject: `${(await getCompany(scope)).name}: ${letter.subject}`,
    text: describe(scope, letter, 'cs') + (mailed.length === 0 ? `\n${TEXTS.cs.tooLarge}` : ''),
    attachments: files.map(({ name, bytes, contentType }) => ({
      filename: name,
      content: bytes,
      contentType,
    })),
  };
}

type Occasion = { kind: 'copy' | 'arrived' } | { kind: 'reminder'; day: Day };

async function mailFor(scope: Scope, letter: Letter, occasion: Occasion): Promise<Mail | null> {
  const box = await findBox(scope);
  if (occasion.kind === 'copy')
    return box?.accountantEmail ? copyFor(scope, letter, box.accountantEmail) : null;
  if (box?.emailNotices === false) return null;
  const { language } = scope.actor;
  const date = occasion.kind === 'reminder' ? formatDay(occasion.day, language) : '';
  return {
    to: [(await getUser(scope.platform, scope.ownerId)).email],
    subject: fill(TEXTS[language][occasion.kind], { subject: letter.subject, date }),
    text: `${describe(scope, letter)}\n${TEXTS[language].turnOff}`,
  };
}

export const mailLetter = defineJob<{ companyId: string; letterId: string } & Occasion>({
  name: 'mail-letter',
  async run(platform, { companyId, letterId, ...occasion }) {
    const scope = await systemScope(platform, companyId);
    const mail = await mailFor(scope, await getLetterRow(scope, letterId), occasion);
    if (mail)
      await platform.mailer
        .send(mail)
        .catch(error => isMailRefusal(error) || Promise.reject(error));
  },
});

const queueReminders = (scope: Scope) =>
  scope.transact(async () => {
    const today = scope.today();
    for (const letter of await openLetters(scope)) {
      const day = datesOf(letter).watched.find(
        one => one >= today && one <= addDays(today, REMINDER_DAYS),
      );
      if (!day || day === letter.remindedOf) continue;
      await saveLetter(scope, letter.id, { remindedOf: day });
      await scope.platform.jobs.enqueue(mailLetter, {
        companyId: scope.companyId,
        letterId: letter.id,
        kind: 'reminder',
        day,
      });
    }
  });

export const remindOfDeadlines = defineJob({
  name: 'remind-of-letter-deadlines',
  schedule: { dailyAtHour: 8 },
  async run(platform) {
    const open = await platform.db.statement(tx =>
      tx
        .selectDistinct({ companyId: letters.companyId })
        .from(letters)
        .where(ne(letters.state, 'done')),
    );
    await forEachCompany(
      platform,
      open.map(row => row.companyId),
      queueReminders,
    );
  },
});
