import { dataBoxRoutes } from '@haler/contract/data-box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  CopyRow,
  QueryView,
  Screen,
  SwitchRow,
  ValueRow,
} from '../../components/common';
import { ConnectForm } from '../../components/data-box/ConnectForm';
import { MailSettings } from '../../components/data-box/MailSettings';
import { confirm, useApiAction, useApiQuery, useFormat } from '../../hooks';

export default function DataBoxSettingsScreen() {
  const { t } = useTranslation('dataBox');
  const format = useFormat();
  const query = useApiQuery(dataBoxRoutes.settings);
  const update = useApiAction(dataBoxRoutes.updateSettings);
  const disconnect = useApiAction(dataBoxRoutes.disconnect);
  const [replacing, setReplacing] = useState(false);

  async function setAutoFetch(autoFetch: boolean) {
    const question = {
      title: t('connect.warningTitle'),
      message: t('settings.autoFetchHint'),
      action: t('settings.turnOn'),
    };
    if (!autoFetch || (await confirm(question))) update.mutate({ body: { autoFetch } });
  }
  async function askToDisconnect() {
    const question = {
      title: t('settings.disconnect'),
      message: t('settings.disconnectMessage'),
      action: t('settings.disconnect'),
      destructive: true,
    };
    if (await confirm(question)) disconnect.mutate({});
  }

  return (
    <Screen title={t('settings.title')}>
      <QueryView query={query}>
        {settings => (
          <>
            {settings.connection && (
              <Card title={settings.connection.boxName}>
                {settings.connection.problem && (
                  <Banner tone="bad" message={settings.connection.problem} />
                )}
                <CopyRow
                  label={t('settings.boxId')}
                  term="dataBox"
                  value={settings.connection.boxId}
                />
                <ValueRow
                  label={t('settings.expires')}
                  value={format.day(settings.connection.certificateExpiresOn)}
                />
                <SwitchRow
                  label={t('settings.autoFetch')}
                  hint={t('settings.autoFetchHint')}
                  value={settings.autoFetch}
                  onChange={setAutoFetch}
                />
                {!replacing && (
                  <Button
                    variant="tinted"
                    label={t('settings.replace')}
                    onPress={() => setReplacing(true)}
                  />
                )}
                <Button
                  variant="dangerTinted"
                  label={t('settings.disconnect')}
                  busy={disconnect.isPending}
                  onPress={askToDisconnect}
                />
              </Card>
            )}
            {(!settings.connection || replacing) && (
              <ConnectForm title={t(settings.connection ? 'settings.replace' : 'connect.title')} />
            )}
            <MailSettings settings={settings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
