import { EXEMPT_SECTIONS, type VatTreatment } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { Button, Column, RadioList, Select, Sheet, Text } from '../../common';
import type { Editing } from './choices';

/** The control statement's codes for the supplies that small businesses meet (§92b–92f). */
const REVERSE_CHARGE_CODES = ['4', '4a', '5', '3', '1'] as const;

interface Props extends Editing {
  allowed: readonly VatTreatment[];
  onClose: () => void;
}

export function TreatmentSheet({ frozen, change, allowed, onClose }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const { treatment } = frozen;
  const followUp =
    treatment === 'exempt' ? (
      <Select
        label={t('vat.exemptSection')}
        options={EXEMPT_SECTIONS.map(value => ({
          value,
          label: `${t(`vat.sections.${value}`)} (§ ${value})`,
        }))}
        value={frozen.exemptSection}
        onChange={exemptSection => change({ exemptSection })}
      />
    ) : (
      treatment === 'domesticReverse' && (
        <Select<string | null>
          label={t('vat.reverseChargeCode')}
          term="reverseCharge"
          options={REVERSE_CHARGE_CODES.map(value => ({ value, label: t(`vat.codes.${value}`) }))}
          value={frozen.reverseChargeCode}
          onChange={reverseChargeCode => change({ reverseChargeCode })}
        />
      )
    );
  return (
    <Sheet
      visible
      title={t('vat.title')}
      onClose={onClose}
      footer={
        <Column grow>
          {followUp}
          <Button label={t('common:done')} onPress={onClose} />
        </Column>
      }
    >
      <RadioList
        label={t('vat.title')}
        options={allowed.map(value => ({
          value,
          label: t(`vat.treatments.${value}.name`),
          hint: t(`vat.treatments.${value}.hint`),
        }))}
        value={treatment}
        onChange={chosen => change({ treatment: chosen })}
      />
      <Text variant="caption" color="muted">
        {t('common:notAdviser')}
      </Text>
    </Sheet>
  );
}
