import {
  FINAL_TOTALS,
  importRoutes,
  type DataImport,
  type ImportChoices,
} from '@haler/contract/imports';
import { DATE_ORDERS } from '@haler/core/sheets';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { go, useApiAction } from '../../hooks';
import { Card, ListRow, RadioList, RowGroup, SwitchRow, Text } from '../common';
import { AdvanceQuestions } from './AdvanceQuestions';

export function ImportQuestions({
  data: { id, questions, choices, sheets },
}: {
  data: DataImport;
}) {
  const { t } = useTranslation('imports');
  const choose = useApiAction(importRoutes.choose);
  const change = (changes: Partial<ImportChoices>) =>
    choose.mutate({ params: { importId: id }, body: { ...choices, ...changes } });
  const switches = (['anyCompany', 'assumePaid'] as const).filter(one => questions[one]);
  return (
    <>
      {(questions.dateOrder || switches.length > 0) && (
        <Card>
          {questions.dateOrder && <Text variant="heading">{t('dateOrder')}</Text>}
          {questions.dateOrder && (
            <RadioList
              label={t('dateOrder')}
              value={choices.dateOrder}
              onChange={dateOrder => change({ dateOrder })}
              options={DATE_ORDERS.map(value => ({ value, label: t(value) }))}
            />
          )}
          {switches.map(name => (
            <SwitchRow
              key={name}
              label={t(name)}
              hint={t(`${name}Hint`)}
              value={choices[name]}
              disabled={choose.isPending}
              onChange={value => change({ [name]: value })}
            />
          ))}
        </Card>
      )}
      <AdvanceQuestions
        questions={questions.advances}
        answers={choices.advances}
        onChange={advances => change({ advances })}
      />
      {questions.finalTotals && (
        <Card>
          <Text variant="heading">{t('finalTotals.question')}</Text>
          <RadioList
            label={t('finalTotals.question')}
            value={choices.finalTotals}
            onChange={finalTotals => change({ finalTotals })}
            options={FINAL_TOTALS.map(value => ({ value, label: t(`finalTotals.${value}`) }))}
          />
        </Card>
      )}
      <RowGroup>
        {sheets.map(({ key, file, kind }) => (
          <ListRow
            key={key}
            brief
            icon={Table}
            title={`${t('columns')}: ${t(`kinds.${kind}`)}`}
            subtitle={file}
            onPress={() => go.to('ImportColumns', { id, sheet: key })}
          />
        ))}
      </RowGroup>
    </>
  );
}
