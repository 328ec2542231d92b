import type { Customer } from '@haler/contract/customers';
import { addressLines } from '@haler/core';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { go, useMay } from '../../hooks';
import { useCountries } from '../../hooks/register/useCountries';
import { Avatar, Button, Card, Column, IconButton, Row, Text } from '../common';

// A device without a mail or phone app has nothing to open, and the details are shown below.
const open = (url: string) => Linking.openURL(url).catch(() => undefined);

export function CustomerHero({
  customer: { id, name, address, email, phone },
}: {
  customer: Customer;
}) {
  const { t } = useTranslation('customers');
  const { nameOf } = useCountries();
  const mayWrite = useMay('write');
  const place = [
    ...addressLines(address),
    ...(address.country === 'CZ' ? [] : [nameOf(address.country)]),
  ].join(', ');
  return (
    <Card>
      <Column align="center" gap="sm">
        <Avatar name={name} size={64} />
        <Column gap="none">
          <Text variant="title" align="center" role="heading" aria-level={2} selectable>
            {name}
          </Text>
          {place ? (
            <Text color="muted" align="center" selectable>
              {place}
            </Text>
          ) : null}
        </Column>
      </Column>
      <Row gap="sm" justify="center">
        {mayWrite && (
          <Button
            grow
            icon={FilePlus}
            label={t('page.invoice')}
            onPress={() => go.link(`/documents/new?type=invoice&customerId=${id}`)}
          />
        )}
        {email && (
          <IconButton
            tone="brand"
            icon={Mail}
            label={t('page.write')}
            onPress={() => open(`mailto:${email}`)}
          />
        )}
        {phone && (
          <IconButton
            tone="brand"
            icon={Phone}
            label={t('page.call')}
            onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        )}
      </Row>
    </Card>
  );
}
