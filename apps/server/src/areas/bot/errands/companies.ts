import { foldedWords } from '@haler/core';
import { found, listMemberships } from '../../../platform';
import type { Chat } from '../chat';

const companiesOf = ({ scope }: Chat) => listMemberships(scope.platform, found(scope.actor.userId));

export async function switchCompany(chat: Chat, id: string): Promise<void> {
  const { name } = found((await companiesOf(chat)).find(company => company.id === id));
  chat.state.prompt = null;
  if (id !== chat.scope.companyId) chat.movesTo = id;
  chat.replies.push({ text: chat.text('companyNow', { name }), open: { kind: 'company', id } });
}

export async function chooseCompany(chat: Chat, query: string): Promise<void> {
  const companies = await companiesOf(chat);
  const words = foldedWords(query);
  const named = companies.filter(
    ({ name }) =>
      words.length > 0 &&
      words.every(word => foldedWords(name).some(part => part.startsWith(word))),
  );
  const [only, another] = named.length > 0 ? named : companies;
  if (only && !another) return switchCompany(chat, only.id);
  const choices = companies
    .slice(0, 20)
    .map(({ id, name }) => ({ label: name, choice: { kind: 'company' as const, id } }));
  chat.ask({ text: chat.text('whichCompany') }, { asks: 'choice', choices });
}
