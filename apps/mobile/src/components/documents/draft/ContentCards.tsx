import Percent from 'lucide-react-native/icons/percent';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { CompanyAccount } from '@haler/contract/companies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preview } from '../../../hooks/documents/usePreview';
import { ListRow, RowGroup } from '../../common';
import { followsOriginal, type Editing } from './choices';
import { DetailsSheet } from './DetailsSheet';
import { LinesCard } from './LinesCard';
import { LineSheet } from './LineSheet';
import { TreatmentSheet } from './TreatmentSheet';

/** A number is the line being edited. */
export type OpenSheet = number | 'treatment' | 'details' | null;

interface Props {
  editing: Editing;
  review: Preview['review'];
  accounts: readonly CompanyAccount[];
  sheet: OpenSheet;
  onSheet: (sheet: OpenSheet) => void;
  isTemplate?: boolean;
  /** Shown right under the lines. */
  children?: ReactNode;
}

/** The lines, VAT and further details: what a draft and a recurring rule have in common. */
export function ContentCards({
  editing,
  review,
  accounts,
  sheet,
  onSheet,
  isTemplate,
  children,
}: Props) {
  const { t } = useTranslation('documents');
  const { frozen, content } = editing;
  const close = () => onSheet(null);
  const choosesVat = review.allowedTreatments.length > 1 && !followsOriginal(content);
  const details = [
    frozen.currency,
    frozen.type !== 'quote' && t(`methods.${frozen.paymentMethod}`),
    frozen.orderNumber,
    frozen.intro,
    frozen.note,
  ];
  return (
    <>
      <LinesCard {...editing} onEdit={onSheet} />
      {children}
      <RowGroup>
        {frozen.seller.vatStatus !== 'nonPayer' && (
          <ListRow
            icon={Percent}
            title={t(`vat.treatments.${frozen.treatment}.name`)}
            subtitle={review.treatmentReason}
            onPress={choosesVat ? () => onSheet('treatment') : undefined}
          />
        )}
        <ListRow
          icon={SlidersHorizontal}
          title={t('draft.more')}
          subtitle={details.filter(Boolean).join(' · ').slice(0, 90)}
          onPress={() => onSheet('details')}
        />
      </RowGroup>
      {typeof sheet === 'number' && (
        <LineSheet {...editing} index={sheet} isTemplate={isTemplate} onClose={close} />
      )}
      {sheet === 'treatment' && (
        <TreatmentSheet {...editing} allowed={review.allowedTreatments} onClose={close} />
      )}
      {sheet === 'details' && (
        <DetailsSheet {...editing} accounts={accounts} isTemplate={isTemplate} onClose={close} />
      )}
    </>
  );
}
