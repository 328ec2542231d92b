import { documentRoutes } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useFormat } from '../../../hooks';
import { Card, Input, Select } from '../../common';
import type { Editing } from './choices';

interface Props extends Pick<Editing, 'content' | 'change'> {
  /** A credit note from a sentence does not yet know which invoice it corrects. */
  choosesOriginal: boolean;
}

/** The two things that §45 asks of a credit note: its original and its reason. */
export function CorrectionCard({ content, change, choosesOriginal }: Props) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const query = {
    type: 'invoice',
    customerId: content.customerId ?? undefined,
    limit: 100,
  } as const;
  const invoices =
    useApiQuery(documentRoutes.list, { query }, { enabled: choosesOriginal }).data?.items ?? [];
  const open = invoices.filter(({ state }) => state !== 'draft' && state !== 'cancelled');
  return (
    <Card>
      {choosesOriginal && (
        <Select<string | null>
          label={t('fields.original')}
          doubtful={content.relatedDocId === null && !content.originalNumber}
          value={content.relatedDocId}
          options={open.map(one => ({
            value: one.id,
            label: one.number ?? '',
            hint: [
              one.customerName,
              format.shortDay(one.issueDate),
              format.money(one.totalGross, one.currency),
            ].join(' · '),
          }))}
          onChange={id =>
            change({
              relatedDocId: id,
              originalNumber: null,
              customerId: open.find(one => one.id === id)?.customerId ?? null,
            })
          }
        />
      )}
      {content.relatedDocId === null && (
        <Input
          label={t('fields.originalNumber')}
          hint={t('draft.originalNumberHint')}
          maxLength={60}
          autoCapitalize="characters"
          value={content.originalNumber ?? ''}
          onChangeText={number => change({ originalNumber: number || null })}
        />
      )}
      <Input
        label={t('fields.reason')}
        term="creditNote"
        hint={t('draft.reasonHint')}
        maxLength={500}
        value={content.reason ?? ''}
        onChangeText={reason => change({ reason: reason || null })}
      />
    </Card>
  );
}
