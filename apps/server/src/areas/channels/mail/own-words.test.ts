import { expect, test } from 'vitest';
import { ownWords } from './own-words';

test.each([
  ['Gmail', 'Yes\n\nOn Mon, 2 Mar 2026 at 10:15, Haler <a@b.cz> wrote:\n\n> Issue it?'],
  [
    'Gmail, wrapped',
    'Yes\n\nOn Mon, Mar 2, 2026 at 10:15 AM Haler <inbox+chat-1@b.cz>\nwrote:\n\n> Issue it?',
  ],
  [
    'Gmail, wrapped in the address',
    'Yes\n\nOn Mon, Mar 2, 2026 at 10:15 AM Haler <\na@b.cz> wrote:\n> Issue it?',
  ],
  ['Gmail in Czech', 'Yes\n\npo 2. 3. 2026 v 10:15 odesílatel Haler <a@b.cz> napsal:\n> Vystavit?'],
  ['Gmail in Ukrainian', 'Yes\n\nпн, 2 бер. 2026 р. о 10:15 Haler <a@b.cz> пише:\n> Так?'],
  ['Gmail in Russian', 'Yes\n\nпн, 2 мар. 2026 г. в 10:15, Haler <a@b.cz>:\n> Да?'],
  [
    'Apple Mail',
    'Yes\n\nSent from my iPhone\n\n> On 2 Mar 2026, at 10:15, Haler wrote:\n> Issue it?',
  ],
  ['Thunderbird, below', 'Dne 02. 03. 26 v 10:15 Haler napsal(a):\n> Vystavit?\n\nYes\n-- \nJana'],
  ['Outlook', 'Yes\r\n\r\nFrom: Haler <a@b.cz>\r\nSent: Monday\r\n\r\nIssue it?'],
  ['Outlook on the web', 'Yes\n________________________________\nOd: Haler\nVystavit?'],
  ['Seznam', 'Yes\n\n---------- Původní e-mail ----------\nOd: Haler\n"Vystavit?"'],
  ['an unmarked quotation', 'Yes\nOn 2 Mar 2026 10:15, Haler <a@b.cz> wrote:\nIssue it?'],
  ['a letter', 'Hello,\n\nYes\n\nBest regards,\nJana Nová\n+420 777 123 456'],
])('only the reply is read: %s', (_, text) => {
  expect(ownWords({ subject: 'Re: Invoice', text })).toBe('Yes');
});

test.each([
  ['Re: yes', '> yes', ''],
  ['Fwd: Invoice', 'Invoice Nord Corp 5000', ''],
  ['Fwd: Invoice', 'Lunch\n---------- Forwarded message ---------\nyes', 'Lunch'],
  ['Who owes me?', '\nOdesláno z iPhonu', 'Who owes me?'],
  ['Invoice', 'Invoice Nord Corp\n5000 for design', 'Invoice Nord Corp 5000 for design'],
  ['Re: x', 'Yes\n> Total: 500\nbut make it 600', 'Yes but make it 600'],
  ['Re: x', 'Yes\nRegards,\nJana\nPS make it 600', 'Yes PS make it 600'],
  ['Re: x', 'Yes\nThanks,\nbut make it 600', 'Yes but make it 600'],
  [
    'Re: x',
    'Yes\nS pozdravem\nJana\nale splatnost dej na 30 dní',
    'Yes ale splatnost dej na 30 dní',
  ],
])('%j with %j says %j', (subject, text, words) => {
  expect(ownWords({ subject, text })).toBe(words);
});
