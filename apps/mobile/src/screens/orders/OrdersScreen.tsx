import { orderRoutes } from '@haler/contract/orders';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  PagedList,
  Screen,
  UpgradeBanner,
} from '../../components/common';
import { OrderCard } from '../../components/orders/OrderCard';
import {
  describeError,
  go,
  pickFiles,
  useApiAction,
  useMay,
  usePagedQuery,
  usePlanHas,
} from '../../hooks';

export default function OrdersScreen() {
  const { t } = useTranslation('orders');
  const hasPlan = usePlanHas('orders');
  const mayWrite = useMay('write') && hasPlan;
  const orders = usePagedQuery(orderRoutes.list);
  const upload = useApiAction(orderRoutes.upload, {
    success: result => t('uploaded', result),
    onError: () => true,
  });
  async function pick() {
    const files = await pickFiles();
    if (files.length > 0) upload.mutate({ files });
  }
  const setUp = useMay('manage') && { label: t('shop'), onPress: () => go.to('Shop') };
  return (
    <Screen title={t('title')} scroll={false} action={setUp}>
      <PagedList
        query={orders}
        header={
          <Column>
            {!hasPlan && <UpgradeBanner feature="orders" />}
            {mayWrite && (
              <Button
                variant="tinted"
                icon={Upload}
                label={t('upload')}
                busy={upload.isPending}
                onPress={pick}
              />
            )}
            {upload.error && <Banner tone="bad" message={describeError(upload.error)} />}
          </Column>
        }
        renderItem={order => <OrderCard order={order} mayWrite={mayWrite} />}
        empty={
          <EmptyState
            icon={ShoppingCart}
            title={t('empty')}
            hint={t('emptyHint')}
            action={setUp && { ...setUp, label: t('connectShop') }}
          />
        }
      />
    </Screen>
  );
}
