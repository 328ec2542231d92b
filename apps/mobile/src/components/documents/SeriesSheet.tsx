import { documentRoutes, type SeriesView } from '@haler/contract/documents';
import { DEFAULT_SERIES, formatNumber, NUMBER_FORMATS, seriesFault } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useToday } from '../../hooks';
import { useDocumentWords } from '../../hooks/documents/useDocumentWords';
import { FilterPills, FormSheet, SwitchField, TextField, ValueRow } from '../common';

const schema = object({
  yearlyReset: rules.flag(),
  format: rules.text().test((format, { parent, createError }) => {
    const fault = seriesFault({ format, yearlyReset: parent.yearlyReset });
    return fault ? createError({ message: fault }) : true;
  }),
  nextCounter: rules.text().matches(/^0*[1-9]\d{0,8}$/, 'invalid_number'),
});

export function SeriesSheet({ series, onClose }: { series: SeriesView; onClose: () => void }) {
  const { t } = useTranslation('documents');
  const { typeName } = useDocumentWords();
  const today = useToday();
  const { type } = series;
  const form = useAppForm(schema, {
    format: series.format,
    yearlyReset: series.yearlyReset,
    nextCounter: String(series.nextCounter),
  });
  const saving = useApiAction(documentRoutes.saveSeries, {
    form,
    success: saved => t('series.next', { number: saved.nextNumber }),
  });
  const values = form.watch();
  const numberIn = (format: string) => formatNumber(format, today, Number(values.nextCounter) || 1);
  const usualFormats: readonly string[] =
    type === 'invoice' ? NUMBER_FORMATS : [DEFAULT_SERIES[type].format];

  const save = form.handleSubmit(({ nextCounter, ...body }) => {
    const start = Number(nextCounter) === series.nextCounter ? undefined : Number(nextCounter);
    saving.mutate(
      { params: { type }, body: { ...body, nextCounter: start } },
      { onSuccess: onClose },
    );
  });

  return (
    <FormSheet
      title={typeName(type)}
      form={form}
      busy={saving.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <ValueRow
        total
        label={t('series.example')}
        value={schema.isValidSync(values) ? numberIn(values.format.trim()) : '–'}
      />
      <FilterPills
        label={t('series.usual')}
        options={usualFormats.map(value => ({ value, label: numberIn(value) }))}
        value={values.format}
        onChange={format =>
          form.setValue('format', format, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        control={form.control}
        name="format"
        kind="code"
        label={t('series.format')}
        hint={t('series.formatHint')}
      />
      <TextField
        control={form.control}
        name="nextCounter"
        kind="digits"
        label={t('series.start')}
        disabled={!series.canSetStart}
        hint={t(series.canSetStart ? 'series.startHint' : 'series.started')}
      />
      <SwitchField control={form.control} name="yearlyReset" label={t('series.yearlyReset')} />
    </FormSheet>
  );
}
