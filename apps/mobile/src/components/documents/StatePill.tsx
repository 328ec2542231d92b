import type { DocumentState } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Pill } from '../common';

const LOOKS: Record<DocumentState, { tone: Tone; filled: boolean }> = {
  draft: { tone: 'neutral', filled: true },
  issued: { tone: 'brand', filled: false },
  sent: { tone: 'brand', filled: true },
  partPaid: { tone: 'warning', filled: true },
  paid: { tone: 'good', filled: true },
  overdue: { tone: 'bad', filled: true },
  cancelled: { tone: 'neutral', filled: false },
};

export function StatePill({ state }: { state: DocumentState }) {
  const { t } = useTranslation('documents');
  return <Pill {...LOOKS[state]} label={t(`states.${state}`)} />;
}
