import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { Todo } from '@haler/contract/todos';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { go, useIsCramped, useIsWide } from '../../hooks';
import { useOverview, useTodos } from '../../hooks/overview/useOverview';
import { colors, radius, tones } from '../../theme';
import type { Icon } from '../../types/icon';
import {
  Button,
  DeadlinePill,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Section,
  Skeleton,
} from '../common';

const ICONS: Record<Todo['icon'], Icon> = {
  document: FileText,
  payment: Banknote,
  expense: Receipt,
  customer: User,
  company: Briefcase,
  bank: CreditCard,
  letter: Mail,
  tax: Landmark,
  stock: Package,
  plan: Sparkles,
};
const TONES = { high: 'bad', normal: 'warning', low: 'brand' } as const;
/** With more letters than this, the words take the row's width and the deadline goes under them. */
const MOST_BESIDE_DEADLINE = 100;
const SHOWN_ON_OVERVIEW = 4;

export function TodoRows({ todos }: { todos: readonly Todo[] }) {
  const { t } = useTranslation('overview');
  const cramped = useIsCramped();
  const wide = useIsWide();
  return (
    <RowGroup>
      {todos.map(({ id, icon, urgency, title, reason, dueDate, link }) => {
        const deadline = dueDate ? <DeadlinePill day={dueDate} /> : undefined;
        return (
          <ListRow
            key={id}
            icon={ICONS[icon]}
            tone={TONES[urgency]}
            title={title}
            subtitle={reason}
            {...(cramped || (!wide && title.length + reason.length > MOST_BESIDE_DEADLINE)
              ? { below: deadline }
              : { right: deadline })}
            onPress={() => go.link(link)}
          />
        );
      })}
      {todos.length === 0 && (
        <ListRow
          icon={CircleCheck}
          tone="good"
          title={t('todo.none')}
          subtitle={t('todo.noneHint')}
        />
      )}
    </RowGroup>
  );
}

export function TodoSection() {
  const { t } = useTranslation('overview');
  const todos = useTodos();
  const overview = useOverview();
  const total = todos.data?.items.length ?? 0;
  // When nothing loads, one error on the screen is enough.
  if (!todos.data && overview.error && !overview.data) return null;
  return (
    <Section
      title={t('todo.title')}
      right={
        total > SHOWN_ON_OVERVIEW && (
          <Button
            small
            variant="plain"
            label={t('todo.all', { number: total })}
            onPress={() => go.to('Todos')}
            style={styles.link}
          />
        )
      }
    >
      <QueryView query={todos} skeleton={<Skeleton cards={1} />}>
        {({ items }) => <TodoRows todos={items.slice(0, SHOWN_ON_OVERVIEW)} />}
      </QueryView>
    </Section>
  );
}

export function TodoBell() {
  const { t } = useTranslation('overview');
  const urgent = useTodos().data?.items.filter(todo => todo.urgency === 'high').length ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={urgent > 0 ? t('todo.bellUrgent', { number: urgent }) : t('todo.bell')}
        onPress={() => go.to('Todos')}
      />
      {urgent > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -10 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.bad.bright,
    pointerEvents: 'none',
  },
});
