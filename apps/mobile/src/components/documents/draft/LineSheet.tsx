import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { draftContent, draftLine, type DraftContent } from '@haler/contract/documents';
import { chargesVat, keepsVatRate, STANDARD_VAT_RATE, vatRatesOn } from '@haler/core/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { number, object, string } from 'yup';
import { rules, useAppForm } from '../../../hooks';
import {
  Button,
  DecimalField,
  IconButton,
  MoneyField,
  Row,
  SegmentedField,
  Sheet,
  SideBySide,
  TextField,
} from '../../common';
import { StockItemPicker } from '../../stock/StockItemPicker';
import type { Editing } from './choices';
import { LineSuggestions } from './LineSuggestions';

const schema = object({
  text: rules.text(draftLine.shape.text),
  qty: rules.text(draftLine.shape.qty),
  unit: rules.optionalText(draftLine.shape.unit),
  unitPrice: rules.money(),
  vatRate: number().required(),
  discountPercent: rules.optionalText(draftLine.shape.discountPercent),
  stockItemId: string().nullable().defined(),
});

interface Props extends Editing {
  index: number;
  /** A recurring rule's line can name the period that it is for. */
  isTemplate?: boolean;
  onClose: () => void;
}

export function LineSheet({ content, frozen, change, index, isTemplate, onClose }: Props) {
  const { t } = useTranslation(['documents', 'recurring', 'common']);
  const { lines } = content;
  const [line] = useState(lines[index]);
  const [suggesting, setSuggesting] = useState(!line?.text);
  const form = useAppForm(schema, {
    text: line?.text ?? '',
    qty: line?.qty ?? '1',
    unit: line?.unit ?? '',
    unitPrice: line?.unitPrice ?? null,
    vatRate: (line ?? lines.at(-1))?.vatRate ?? STANDARD_VAT_RATE,
    discountPercent: line?.discountPercent ?? '',
    stockItemId: line?.stockItemId ?? null,
  });
  const { control } = form;
  const rates = new Set([
    ...vatRatesOn(frozen.taxableDate ?? frozen.issueDate),
    0,
    form.watch('vatRate'),
  ]);

  function finish(next: DraftContent['lines']) {
    const message = draftContent.shape.lines.safeParse(next).error?.issues[0]?.message;
    if (message) return form.setError(message === 'too_long' ? 'text' : 'unitPrice', { message });
    change({ lines: next });
    onClose();
  }
  const others = lines.filter((_, at) => at !== index);
  const saveAt = (place: number) =>
    form.handleSubmit(values => {
      const changed = {
        ...line,
        ...values,
        unit: values.unit || null,
        discountPercent: values.discountPercent || null,
      };
      finish([...others.slice(0, place), changed, ...others.slice(place)]);
    });

  return (
    <Sheet
      visible
      title={t(line ? 'lines.edit' : 'lines.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {line && (
            <IconButton
              icon={Trash}
              tone="bad"
              label={t('lines.remove')}
              onPress={() => finish(others)}
            />
          )}
          {line && index > 0 && (
            <IconButton
              icon={ArrowUp}
              tone="neutral"
              label={t('lines.moveUp')}
              onPress={saveAt(index - 1)}
            />
          )}
          <Button grow label={t('common:done')} onPress={saveAt(index)} />
        </>
      }
    >
      <TextField
        control={control}
        name="text"
        label={t('lines.text')}
        multiline
        numberOfLines={2}
        autoFocus={!line?.text}
      />
      {isTemplate && (
        <Row gap="sm" wrap>
          {(['period', 'previousPeriod'] as const).map(name => (
            <Button
              key={name}
              small
              variant="tinted"
              label={t(`recurring:insert.${name}`)}
              onPress={() =>
                form.setValue('text', `${form.getValues('text').trimEnd()} {${name}}`, {
                  shouldDirty: true,
                })
              }
            />
          ))}
        </Row>
      )}
      {suggesting && (
        <LineSuggestions
          typed={form.watch('text')}
          customerId={content.customerId}
          frozen={frozen}
          onPick={({ text, unit, vatRate }, price) => {
            const { unitPrice, ...typed } = form.getValues();
            form.reset(
              {
                ...typed,
                text,
                vatRate,
                unit: unit ?? '',
                unitPrice: unitPrice || (price ?? unitPrice),
              },
              { keepDefaultValues: true },
            );
            setSuggesting(false);
          }}
        />
      )}
      <StockItemPicker
        value={form.watch('stockItemId')}
        returning={content.type === 'credit'}
        onChange={item => {
          form.setValue('stockItemId', item?.id ?? null, { shouldDirty: true });
          if (!item) return;
          if (!form.getValues('text')) form.setValue('text', item.name);
          form.setValue('unit', item.unit);
        }}
      />
      <SideBySide>
        <MoneyField
          signed
          control={control}
          name="unitPrice"
          label={t(
            chargesVat(frozen.treatment) ? `lines.price.${frozen.priceMode}` : 'lines.price.plain',
          )}
          currency={frozen.currency}
        />
        <DecimalField control={control} name="qty" label={t('lines.qty')} selectTextOnFocus />
      </SideBySide>
      <SideBySide>
        <TextField
          control={control}
          name="unit"
          label={t('lines.unit')}
          placeholder={t('lines.unitExample')}
          autoCapitalize="none"
        />
        <DecimalField
          control={control}
          name="discountPercent"
          label={t('lines.discount')}
          suffix="%"
        />
      </SideBySide>
      {keepsVatRate(frozen.treatment) && (
        <SegmentedField
          control={control}
          name="vatRate"
          label={t('vat.rate')}
          hint={t('vat.rateHint')}
          options={[...rates].map(value => ({ value, label: `${value}%` }))}
        />
      )}
    </Sheet>
  );
}
