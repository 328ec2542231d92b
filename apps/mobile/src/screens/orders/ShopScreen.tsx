import { orderRoutes } from '@haler/contract/orders';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  CopyRow,
  QueryView,
  Screen,
  SwitchRow,
  Text,
} from '../../components/common';
import { confirm, copyText, useApiAction, useApiQuery } from '../../hooks';

export default function ShopScreen() {
  const { t } = useTranslation('orders');
  const settings = useApiQuery(orderRoutes.settings);
  const rule = useApiAction(orderRoutes.setRule);
  const connect = useApiAction(orderRoutes.connect);
  const disconnect = useApiAction(orderRoutes.disconnect);
  const askToDisconnect = async () =>
    (await confirm({
      title: t('disconnect'),
      message: t('disconnectHint'),
      action: t('disconnect'),
      destructive: true,
    })) && disconnect.mutate({}, { onSuccess: connect.reset });
  return (
    <Screen title={t('shopTitle')}>
      <QueryView query={settings}>
        {({ automatic, connected, webhookUrl }) => (
          <>
            <Card title="WooCommerce">
              <Text color="muted">{t(connected ? 'wooHint' : 'wooIntro')}</Text>
              {connected && <CopyRow label={t('deliveryUrl')} value={webhookUrl} />}
              {connect.data && <CopyRow label={t('secret')} value={connect.data.secret} />}
              {connected && !connect.data && (
                <Text variant="small" color="muted">
                  {t('secretLost')}
                </Text>
              )}
              {connected ? (
                <Button variant="dangerTinted" label={t('disconnect')} onPress={askToDisconnect} />
              ) : (
                <Button
                  label={t('connect')}
                  busy={connect.isPending}
                  onPress={() => connect.mutate({})}
                />
              )}
            </Card>
            <Card title="Shoptet">
              <Text color="muted">{t('shoptetHint')}</Text>
              <Text variant="label">{t('columns')}</Text>
              <Text variant="small" color="label" selectable>
                {SHOPTET_COLUMNS}
              </Text>
              <Button
                variant="tinted"
                icon={Copy}
                label={t('copyColumns')}
                onPress={() => copyText(SHOPTET_COLUMNS)}
              />
            </Card>
            <Card>
              <SwitchRow
                label={t('automatic')}
                hint={t('automaticHint')}
                value={automatic}
                onChange={value => rule.mutate({ body: { automatic: value } })}
              />
            </Card>
          </>
        )}
      </QueryView>
      <Banner message={t('notCovered')} />
    </Screen>
  );
}

const SHOPTET_COLUMNS =
  'code, date, statusName, currencyCode, email, billFullName, billCompany, billStreet, billHouseNumber, billCity, billZip, billCountryCode, billCompanyId, billVatId, totalPriceWithVat, totalPriceRounding, orderItemType, orderItemCode, orderItemName, orderItemAmount, orderItemUnitPriceWithVat, orderItemTotalPriceWithVat, orderItemVatRate';
