import type { DataImport } from '@haler/contract/imports';
import { SHEET_KINDS } from '@haler/core/sheets';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Text, ValueRow } from '../common';

export function ImportSummary({ data: { state, counts, kinds } }: { data: DataImport }) {
  const { t } = useTranslation('imports');
  const all = counts.imported + counts.new;
  const progress = t('progress', { done: counts.imported, all });
  return (
    <Card>
      <Text variant="heading">{t(`states.${state}`)}</Text>
      {SHEET_KINDS.filter(kind => kinds[kind] > 0).map(kind => (
        <ValueRow key={kind} label={t(`kinds.${kind}`)} value={String(kinds[kind])} />
      ))}
      {state === 'running' && (
        <ProgressBar label={progress} value={counts.imported} max={all} tone="brand" />
      )}
      <Text color="muted">
        {state === 'running'
          ? `${progress} ${t('mayLeave')}`
          : all === 0
            ? t('nothingNew')
            : t(state === 'done' ? 'doneHint' : 'previewHint')}
      </Text>
    </Card>
  );
}
