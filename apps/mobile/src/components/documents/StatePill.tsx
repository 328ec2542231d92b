import type { DocumentRow } from '@haler/contract/documents';
import type { DocumentState } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Pill } from '../common';

const LOOKS: Record<DocumentState | 'invoiced', { tone: Tone; filled: boolean }> = {
  draft: { tone: 'neutral', filled: true },
  issued: { tone: 'brand', filled: false },
  sent: { tone: 'brand', filled: true },
  partPaid: { tone: 'warning', filled: true },
  paid: { tone: 'good', filled: true },
  overdue: { tone: 'bad', filled: true },
  invoiced: { tone: 'good', filled: false },
  cancelled: { tone: 'neutral', filled: false },
};

export function StatePill({ state, invoiced }: Pick<DocumentRow, 'state' | 'invoiced'>) {
  const { t } = useTranslation('documents');
  const shown = invoiced ? 'invoiced' : state;
  return <Pill {...LOOKS[shown]} label={t(`states.${shown}`)} />;
}
