import { deliveryRoutes } from '@haler/contract/delivery';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useLanguage } from '../../hooks';
import { Card, Text } from '../common';

/** Lets a user who cannot read the customer's language see what such a mail says. */
export function InYourLanguage({
  documentId,
  kind,
}: {
  documentId: string;
  kind: 'document' | 'reminder';
}) {
  const { t } = useTranslation('delivery');
  const query = { kind, locale: useLanguage() };
  const { data } = useApiQuery(
    deliveryRoutes.propose,
    { params: { documentId }, query },
    { offline: false },
  );
  if (!data) return null;
  return (
    <Card gap="xs">
      <Text variant="label" color="label">
        {t('inYourLanguage')}
      </Text>
      <Text variant="small" color="muted">
        {data.text.replace(/\n+/g, '\n')}
      </Text>
    </Card>
  );
}
