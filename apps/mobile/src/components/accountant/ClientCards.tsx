import type { Client, ClientDocument, ClientLetter } from '@haler/contract/accountant';
import { useTranslation } from 'react-i18next';
import { enterCompany, go, useFormat } from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { Avatar, DeadlinePill, ItemCard, ListRow, RowGroup } from '../common';
import { LetterCard } from '../data-box/LetterCard';
import { StatePill } from '../documents/StatePill';

/** Opens a client's screen over the list, so that Back returns to it. */
const openIn = (companyId: string, link: string) =>
  go.link(`${link}${link.includes('?') ? '&' : '?'}company=${companyId}`);

export function ClientCard({ client: { id, name, open, todos, todoCount } }: { client: Client }) {
  const { t } = useTranslation('accountant');
  const state = todoCount > 0 ? t('attention', { number: todoCount }) : t('allClear');
  return (
    <RowGroup>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={open ? state : t('paused')}
        onPress={open ? () => enterCompany(id, '/documents') : undefined}
      />
      {todos.map(todo => (
        <ListRow
          key={todo.id}
          title={todo.title}
          below={todo.dueDate && <DeadlinePill day={todo.dueDate} />}
          onPress={() => openIn(id, todo.link)}
        />
      ))}
    </RowGroup>
  );
}

export function ClientDocumentCard({ row }: { row: ClientDocument }) {
  const words = useDocumentWords();
  return (
    <ItemCard
      title={row.client.name}
      subtitle={[words.name(row), row.customerName, words.timing(row)].filter(Boolean).join(' · ')}
      amount={useFormat().money(row.totalGross, row.currency)}
      badge={<StatePill state={row.state} />}
      onPress={() => openIn(row.client.id, `/documents/${row.id}`)}
    />
  );
}

export const ClientLetterCard = ({ letter }: { letter: ClientLetter }) => (
  <LetterCard
    letter={letter}
    recipient={letter.client.name}
    onPress={() => openIn(letter.client.id, `/data-box/${letter.id}`)}
  />
);
