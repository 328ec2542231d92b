import { useTranslation } from 'react-i18next';
import { Card, QueryView, Screen, SwitchRow } from '../../components/common';
import { TodoRows } from '../../components/overview/Todos';
import { useNoticeSwitch } from '../../hooks/device/useNotices';
import { useTodos } from '../../hooks/overview/useOverview';

export default function TodosScreen() {
  const { t } = useTranslation('overview');
  const notices = useNoticeSwitch();
  return (
    <Screen title={t('todo.title')}>
      {notices.available && (
        <Card>
          <SwitchRow
            label={t('notices.title')}
            hint={t(notices.whileClosed ? 'notices.hint' : 'notices.hintBrowser')}
            value={notices.on}
            onChange={notices.set}
          />
        </Card>
      )}
      <QueryView query={useTodos()}>{({ items }) => <TodoRows todos={items} />}</QueryView>
    </Screen>
  );
}
