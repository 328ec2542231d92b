import { documentRoutes, type DocumentRow } from '@haler/contract/documents';
import { percentOf } from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { go, newId, useApiAction, useFormat } from '../../../hooks';
import { Button, Field, Segmented, Sheet, ValueRow } from '../../common';

const SHARES = [20, 30, 50, 100];

export function AdvanceSheet({ quote, onClose }: { quote: DocumentRow; onClose: () => void }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const [id] = useState(() => newId());
  const [percent, setPercent] = useState(50);
  const convert = useApiAction(documentRoutes.convert);
  const prepare = () =>
    convert.mutate(
      { params: { documentId: quote.id }, body: { id, to: 'advance', percent } },
      {
        onSuccess() {
          onClose();
          go.to('Document', { id });
        },
      },
    );
  return (
    <Sheet
      visible
      title={t('actions.toAdvance')}
      onClose={onClose}
      footer={
        <Button grow label={t('advance.action')} busy={convert.isPending} onPress={prepare} />
      }
    >
      <Field label={t('advance.share')} term="advanceInvoice" hint={t('advance.hint')}>
        <Segmented
          label={t('advance.share')}
          options={SHARES.map(value => ({ value, label: `${value}%` }))}
          value={percent}
          onChange={setPercent}
        />
      </Field>
      <ValueRow
        total
        label={t('totals.toPay')}
        value={format.money(percentOf(quote.totalGross, percent), quote.currency)}
      />
    </Sheet>
  );
}
