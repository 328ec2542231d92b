import { errorText } from '@haler/contract';
import type { Todo } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { findBox } from './settings';
import { letters } from './tables';
import { TEXTS } from './texts';
import { LIGHT_COLUMNS, datesOf, type LightLetter } from './view-letter';

export const openLetters = (scope: Scope) =>
  scope.transact(tx =>
    tx
      .select(LIGHT_COLUMNS)
      .from(letters)
      .where(and(eq(letters.companyId, scope.companyId), ne(letters.state, 'done'))),
  );

const SOON_DAYS = 14;

// A reply does not end a deadline: a request for more time can be refused.
function letterTodos(scope: Scope, letter: LightLetter): Todo[] {
  const texts = TEXTS[scope.actor.language];
  const { watched, deadlines, deadline, deadlineUnsure } = datesOf(letter);
  const owes = letter.reading.amount !== null;
  const isNotice = !deadline && !deadlineUnsure && !owes;
  if (isNotice && letter.state !== 'new') return [];
  const isReplied = letter.state === 'replied';
  const doubt = deadlineUnsure && (deadline ? texts.checkDate : texts.checkLetter);
  const reason = [isReplied ? texts.replied : doubt, letter.sender || letter.subject]
    .filter(Boolean)
    .join(' ');
  // The leading deadline, and once it has passed the next one too.
  const next = watched.find(day => day >= scope.today());
  return [...new Set([deadline, next ?? deadline])].map(dueDate => {
    const purpose = (deadlines.find(one => one.date === dueDate) ?? deadlines[0])?.purpose;
    const isPressing =
      !dueDate || letter.state === 'new' || dueDate <= addDays(scope.today(), SOON_DAYS);
    return {
      id: `letter:${letter.id}:${dueDate ?? 'read'}`,
      icon: 'letter',
      urgency: isNotice ? 'low' : isPressing && !isReplied ? 'high' : 'normal',
      title: texts[purpose ?? (owes ? 'pay' : 'read')],
      reason,
      dueDate,
      link: `/data-box/${letter.id}`,
    };
  });
}

async function connectionTodos(scope: Scope): Promise<Todo[]> {
  const { language } = scope.actor;
  const box = await findBox(scope);
  if (!box?.connection || scope.actor.role !== 'owner') return [];
  const todo = { id: 'data-box:connection', icon: 'letter', link: '/data-box/settings' } as const;
  if (box.problem)
    return [
      {
        ...todo,
        urgency: 'high',
        title: TEXTS[language].fetchFailed,
        reason: errorText(box.problem, language),
        dueDate: null,
      },
    ];
  const ends = box.connection.certificateExpiresOn;
  return ends > addDays(scope.today(), 30)
    ? []
    : [
        {
          ...todo,
          urgency: 'normal',
          title: TEXTS[language].certificateEnds,
          reason: TEXTS[language].renew,
          dueDate: ends,
        },
      ];
}

export const dataBoxTodos = async (scope: Scope): Promise<Todo[]> => [
  ...(await openLetters(scope)).flatMap(letter => letterTodos(scope, letter)),
  ...(await connectionTodos(scope)),
];
