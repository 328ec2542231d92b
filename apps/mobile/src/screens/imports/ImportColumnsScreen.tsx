import { importRoutes, type DataImport, type ImportSheet } from '@haler/contract/imports';
import { FIELDS_OF_SHEET, SHEET_KINDS, type SheetField } from '@haler/core/sheets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Gone,
  QueryView,
  Screen,
  Segmented,
  Select,
  Text,
} from '../../components/common';
import { go, useApiAction, useApiQuery, useDiscardGuard, useParams } from '../../hooks';

function ColumnsForm({ data, sheet }: { data: DataImport; sheet: ImportSheet }) {
  const { t } = useTranslation(['imports', 'common']);
  const [kind, setKind] = useState(sheet.kind);
  const [columns, setColumns] = useState(sheet.columns);
  const leave = useDiscardGuard(kind !== sheet.kind || columns !== sheet.columns);
  const choose = useApiAction(importRoutes.choose);
  const fields: readonly SheetField[] = FIELDS_OF_SHEET[kind];
  const options = [
    { value: null, label: t('leaveOut') },
    ...fields.map(value => ({ value, label: t(`fields.${value}`) })),
  ];

  function assign(column: number, field: SheetField | null) {
    const others = Object.entries(columns).filter(([, at]) => at !== column);
    setColumns({ ...Object.fromEntries(others), ...(field && { [field]: column }) });
  }

  function save() {
    const used = Object.fromEntries(
      fields.flatMap(field => (columns[field] === undefined ? [] : [[field, columns[field]]])),
    );
    const mappings = { ...data.choices.mappings, [sheet.key]: { kind, columns: used } };
    choose.mutate(
      { params: { importId: data.id }, body: { ...data.choices, mappings } },
      { onSuccess: () => leave(go.back) },
    );
  }

  return (
    <Screen
      title={t('columns')}
      footer={<Button grow label={t('common:save')} busy={choose.isPending} onPress={save} />}
    >
      <Card title={sheet.file}>
        <Text color="muted">{t('columnsHint')}</Text>
        <Segmented
          label={t('holds')}
          value={kind}
          onChange={setKind}
          options={SHEET_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        />
        {sheet.headers.map(
          ({ name, example }, column) =>
            (name || example) !== '' && (
              <Select
                key={column}
                label={name || String(column + 1)}
                hint={example ? t('example', { example }) : undefined}
                options={options}
                value={fields.find(field => columns[field] === column) ?? null}
                onChange={field => assign(column, field)}
              />
            ),
        )}
      </Card>
    </Screen>
  );
}

export default function ImportColumnsScreen() {
  const { t } = useTranslation('imports');
  const { id, sheet: key } = useParams<'ImportColumns'>();
  const query = useApiQuery(importRoutes.get, { params: { importId: id } }, { offline: false });
  const sheet = query.data?.sheets.find(one => one.key === key);
  if (query.data && sheet) return <ColumnsForm data={query.data} sheet={sheet} />;
  return (
    <Screen title={t('columns')}>
      <QueryView query={query}>{() => <Gone />}</QueryView>
    </Screen>
  );
}
