import type { Errand } from '@haler/reading/chat';
import { found } from '../../../platform';
import type { Chat } from '../chat';
import { setNotices } from '../notices';
import { present, resume } from '../present';
import { chooseCompany } from './companies';
import { tellDebts } from './debts';
import { lookUp } from './look-up';
import { findAndAct } from './on-document';
import { repeatDocument } from './repeat';
import { tellInvoiced, tellReceived, tellSpent } from './sums';

async function run(chat: Chat, errand: Errand): Promise<void> {
  switch (errand.kind) {
    case 'help':
      return chat.say('help');
    case 'draft':
      return chat.task ? present(chat) : chat.say('nothingOpen');
    case 'notices':
      await setNotices(chat.scope.platform, found(chat.scope.actor.userId), errand.on);
      return chat.say(errand.on ? 'noticesOn' : 'noticesOff');
    case 'company':
      return chooseCompany(chat, errand.query);
    case 'lookUp':
      return lookUp(chat, errand.query);
    case 'owed':
    case 'overdue':
      return tellDebts(chat, errand);
    case 'invoiced':
      return tellInvoiced(chat, errand);
    case 'received':
      return tellReceived(chat, errand);
    case 'spent':
      return tellSpent(chat, errand);
    case 'repeat':
      return repeatDocument(chat, errand);
    default:
      return findAndAct(chat, errand);
  }
}

/** Answers a question or starts an errand, and then returns to whatever was open. */
export async function runErrand(chat: Chat, errand: Errand): Promise<void> {
  const before = chat.state.prompt;
  await run(chat, errand);
  if (chat.state.prompt === before && !chat.movesTo) await resume(chat);
}
