import Smartphone from 'lucide-react-native/icons/smartphone';
import { accountRoutes, type Device } from '@haler/contract/account';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Pill, QueryView, RowGroup, Screen, Text } from '../../components/common';
import { confirm, useApiAction, useApiQuery, useFormat } from '../../hooks';

export default function DevicesScreen() {
  const { t } = useTranslation(['settings', 'auth']);
  const format = useFormat();
  const devices = useApiQuery(accountRoutes.listDevices, {}, { offline: false });
  const signOut = useApiAction(accountRoutes.signOutDevice, { success: t('devices.signedOut') });
  const nameOf = (device: Device) => device.name || t('devices.unnamed');

  async function askToSignOut(device: Device) {
    const question = {
      title: t('devices.ask', { name: nameOf(device) }),
      action: t('auth:signOut.action'),
      destructive: true,
    };
    if (await confirm(question)) signOut.mutate({ params: { sessionId: device.id } });
  }

  return (
    <Screen title={t('devices.title')}>
      <Text color="muted">{t('devices.hint')}</Text>
      <QueryView query={devices}>
        {({ items }) => (
          <RowGroup>
            {items.map(device => (
              <ListRow
                key={device.id}
                icon={Smartphone}
                title={nameOf(device)}
                subtitle={t('devices.lastUsed', { when: format.dateTime(device.lastUsedAt) })}
                right={
                  device.current ? (
                    <Pill tone="good" label={t('devices.current')} />
                  ) : (
                    <Button
                      small
                      variant="dangerTinted"
                      label={t('auth:signOut.action')}
                      onPress={() => askToSignOut(device)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
