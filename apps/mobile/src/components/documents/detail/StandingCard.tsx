import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { DocumentDetail } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { copyText, go, useFormat } from '../../../hooks';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { Avatar, Button, Card, Column, ListRow, ProgressBar, Row, Text } from '../../common';
import { StatePill } from '../StatePill';

interface Props {
  document: DocumentDetail;
  /** The customer's page, where the server has a public address. */
  link: string | null;
  onShare: () => void;
}

/** Who, how much, and where it stands. */
export function StandingCard({ document, link, onShare }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const words = useDocumentWords();
  const { id, customerId, customerName, currency, owed, paid, frozen } = document;
  const money = (amount: number) => format.money(amount, currency);
  const isPartlySettled = owed > 0 && owed < frozen.totals.payable;
  const address = frozen.customer?.address;
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" wrap gap="sm">
          <Text variant="figure" selectable>
            {money(document.totalGross)}
          </Text>
          <StatePill state={document.state} invoiced={document.invoiced} />
        </Row>
        <Text variant="small" color={document.state === 'overdue' ? 'bad' : 'muted'}>
          {[
            words.timing(document),
            owed > 0 && owed !== document.totalGross && t('left', { amount: money(owed) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {isPartlySettled && (
        <ProgressBar label={t('summary.paid')} value={paid} max={paid + owed} tone="good" />
      )}
      {customerName && (
        <ListRow
          left={<Avatar name={customerName} />}
          title={customerName}
          subtitle={address && [address.street, address.city].filter(Boolean).join(', ')}
          onPress={customerId ? () => go.link(`/customers/${customerId}`) : undefined}
        />
      )}
      <Row gap="sm" wrap>
        <Button
          small
          variant="tinted"
          icon={FileText}
          label={t('detail.viewPdf')}
          onPress={() => go.to('DocumentPdf', { id })}
        />
        <Button small variant="tinted" icon={Share} label={t('common:share')} onPress={onShare} />
        {link && (
          <Button
            small
            variant="tinted"
            icon={Link}
            label={t('detail.copyLink')}
            onPress={() => copyText(link)}
          />
        )}
      </Row>
    </Card>
  );
}
