import { botRoutes } from '@haler/contract/bot';
import { useTranslation } from 'react-i18next';
import { useApiAction, useApiQuery } from '../../hooks';
import { Card, QueryView, SwitchRow } from '../common';

export function NoticesSwitch() {
  const { t } = useTranslation('channels');
  const settings = useApiQuery(botRoutes.settings, undefined, { offline: false });
  const save = useApiAction(botRoutes.saveSettings);
  return (
    <QueryView query={settings}>
      {({ notices }) => (
        <Card>
          <SwitchRow
            label={t('notices.label')}
            hint={t('notices.hint')}
            value={notices}
            disabled={save.isPending}
            onChange={on => save.mutate({ body: { notices: on } })}
          />
        </Card>
      )}
    </QueryView>
  );
}
