import MailPlus from 'lucide-react-native/icons/mail-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { DocumentDetail } from '@haler/contract/documents';
import { asksForPayment } from '@haler/core/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { go } from '../../../hooks';
import { useDocumentCommands } from '../../../hooks/documents/useDocumentCommands';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { useMails } from '../../../hooks/documents/useMails';
import { Button, MenuButton, Row, Screen } from '../../common';
import { DocumentRecords } from '../../sales-records/DocumentRecords';
import { MailStatus } from '../../delivery/MailStatus';
import { ViesProof } from '../../register/ViesProof';
import { ACTION_ICONS, type ActionName } from '../action-icons';
import { PaymentSheet } from '../PaymentSheet';
import { RelatedDocuments } from '../RelatedDocuments';
import { AdvanceSheet } from './AdvanceSheet';
import { ContentCard } from './ContentCard';
import { CorrectionSheet } from './CorrectionSheet';
import { History } from './History';
import { NextSteps } from './NextSteps';
import { Payments } from './Payments';
import { PayToCard } from './PayToCard';
import { StandingCard } from './StandingCard';

type Offered = Exclude<ActionName, 'share' | 'discard'>;

const MENU: Offered[] = [
  'send',
  'pay',
  'refund',
  'writeOff',
  'toInvoice',
  'toAdvance',
  'duplicate',
  'credit',
  'correct',
  'cancel',
];

/** What the user most likely came to do, the likeliest first. */
function likeliest({ invoiced, state, sentAt, type, paid, related }: DocumentDetail): Offered[] {
  if (state === 'cancelled') return ['refund'];
  if (state === 'overdue') return ['remind', 'pay'];
  const isInvoiced =
    invoiced || related.some(one => one.type === 'invoice' && one.state === 'draft');
  const convert: Offered[] = (type === 'quote' ? !isInvoiced : paid > 0) ? ['toInvoice'] : [];
  return sentAt || state === 'paid' || state === 'partPaid'
    ? ['pay', 'refund', ...convert, 'send']
    : ['send', 'pay', 'refund', ...convert];
}

/** A document that can no longer be edited; for an accountant, a draft too. */
export function IssuedDocument({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'delivery', 'recurring']);
  const words = useDocumentWords();
  const commands = useDocumentCommands(document);
  const mails = useMails(document);
  const [sheet, setSheet] = useState<'pay' | 'refund' | 'correct' | 'toAdvance' | null>(null);
  const close = () => setSheet(null);
  const may = (name: Offered) => document.actions.includes(name);
  const action = (name: Offered) => ({
    label: t(
      `actions.${name === 'toInvoice' && document.type === 'advance' ? 'toFinalInvoice' : name}`,
    ),
    onPress:
      name === 'pay' || name === 'refund' || name === 'correct' || name === 'toAdvance'
        ? () => setSheet(name)
        : commands[name],
  });
  const [first, second] = likeliest(document).filter(may);

  const menu = [
    may('remind') && {
      label: t('delivery:writeReminder'),
      icon: MailPlus,
      onPress: commands.writeReminder,
    },
    asksForPayment(document.type) &&
      may('duplicate') && {
        label: t('recurring:repeat'),
        icon: Repeat,
        onPress: () => go.to('NewRule', { from: document.id }),
      },
  ];
  const entries = MENU.filter(may).map(name => ({
    ...action(name),
    icon: ACTION_ICONS[name],
    hint: name === 'credit' || name === 'correct' ? t(`actionHints.${name}`) : undefined,
    destructive: name === 'cancel',
  }));

  return (
    <Screen
      title={document.number ?? t('states.draft')}
      subtitle={words.typeName(document.type)}
      headerRight={
        <MenuButton
          title={words.name(document)}
          actions={[...entries.slice(0, 2), ...menu, ...entries.slice(2)]}
        />
      }
      footer={
        first && (
          <Row grow wrap gap="sm">
            {second && (
              <Button grow variant="secondary" disabled={commands.busy} {...action(second)} />
            )}
            <Button grow busy={commands.busy} {...action(first)} />
          </Row>
        )
      }
    >
      <StandingCard document={document} link={mails.link} onShare={commands.share} />
      <MailStatus mail={mails.latest} documentId={document.id} />
      <NextSteps document={document} onWriteOff={commands.writeOff} />
      <ContentCard frozen={document.frozen} />
      <Payments document={document} />
      {(document.type === 'cashReceipt' || document.payments.some(one => one.inPerson)) && (
        <DocumentRecords documentId={document.id} />
      )}
      <PayToCard document={document} />
      {document.number !== null && <ViesProof documentId={document.id} />}
      <RelatedDocuments rows={document.related} />
      <History document={document} />
      {(sheet === 'pay' || sheet === 'refund') && (
        <PaymentSheet
          document={document}
          kind={sheet === 'pay' ? 'payment' : 'refund'}
          onClose={close}
        />
      )}
      {sheet === 'correct' && <CorrectionSheet document={document} onClose={close} />}
      {sheet === 'toAdvance' && <AdvanceSheet quote={document} onClose={close} />}
    </Screen>
  );
}
