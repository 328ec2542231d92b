import { taxRoutes, type TaxEvent } from '@haler/contract/taxes';
import { formatIban, ibanToCzechAccount, minorToDecimal, yearOf } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { go, useApiAction, useFormat, useMay } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';
import { Banner, Button, Column, CopyRow, QrCode, Sheet, Text, ValueRow } from '../common';

export function EventSheet({
  event,
  visible,
  onClose,
}: {
  event: TaxEvent;
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('taxes');
  const format = useFormat();
  const crowns = useCrowns();
  const mayWrite = useMay('write');
  const mark = useApiAction(taxRoutes.mark);
  const { kind, period, form, amount, payment } = event;
  const isDone = event.state === 'done';
  const owed = amount !== null && amount > 0 ? amount : null;
  const closing = (next: () => void) => () => {
    onClose();
    next();
  };

  return (
    <Sheet
      title={event.title}
      visible={visible}
      onClose={onClose}
      footer={
        mayWrite && (
          <Button
            grow
            variant={isDone ? 'tinted' : undefined}
            label={t(isDone ? 'calendar.undo' : 'calendar.markDone')}
            busy={mark.isPending}
            onPress={() =>
              mark.mutate({ body: { kind, period, done: !isDone } }, { onSuccess: onClose })
            }
          />
        )
      }
    >
      <ValueRow label={t('due')} value={format.day(event.dueDate)} />
      {kind === 'flatNotice' && <Text color="muted">{t('calendar.flatNotice')}</Text>}
      {owed !== null && (
        <CopyRow
          label={t(event.provisional ? 'calendar.provisionalAmount' : 'toPay')}
          value={crowns(owed)}
          copy={minorToDecimal(owed)}
        />
      )}
      {amount !== null && amount < 0 && <ValueRow label={t('overpaid')} value={crowns(-amount)} />}
      {owed !== null && payment && (
        <>
          <CopyRow
            label={payment.payee}
            value={ibanToCzechAccount(payment.iban) ?? formatIban(payment.iban)}
          />
          <CopyRow label={t('calendar.symbol')} value={payment.symbol} />
          <Column align="center">
            {payment.qr && <QrCode value={payment.qr} label={t('calendar.qr')} />}
            {!isDone && (
              <Text variant="caption" color="muted">
                {t(payment.qr ? 'calendar.arriveBy' : 'calendar.noQrYet')}
              </Text>
            )}
          </Column>
        </>
      )}
      {owed !== null && !payment && (
        <Banner
          message={t('calendar.noAccount')}
          action={
            mayWrite && {
              label: t('profile.title'),
              onPress: closing(() => go.to('TaxProfile', { year: String(yearOf(period)) })),
            }
          }
        />
      )}
      {form && (
        <Button
          variant="tinted"
          label={t('calendar.openForm')}
          onPress={closing(() => go.to('TaxForm', { form, period }))}
        />
      )}
    </Sheet>
  );
}
