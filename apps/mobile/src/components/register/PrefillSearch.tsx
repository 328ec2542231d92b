import type { RegisterHit } from '@haler/contract/register';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';
import type { Prefilling } from '../../hooks/register/usePrefill';
import { useRegisterSearch } from '../../hooks/register/useRegisterSearch';
import { Banner, Button, Column, SearchField } from '../common';
import { RegisterResults } from './RegisterResults';
import { RegisterWarnings } from './RegisterWarnings';

interface Props {
  text: string;
  onText: (text: string) => void;
  prefill: Prefilling;
  /** Saved customers that match, shown above the register's hits. */
  saved?: ReactNode;
  isListed?: (hit: RegisterHit) => boolean;
  /** Left out once the fields are on screen. */
  onByHand?: () => void;
  /** The form already holds someone, so nothing is filled in without a tap. */
  editing?: boolean;
}

/** The one search field at the top of a form. A whole IČO or VAT number fills the form unasked. */
export function PrefillSearch({
  text,
  onText,
  prefill: { card, fill, filling },
  saved,
  isListed,
  onByHand,
  editing,
}: Props) {
  const { t } = useTranslation('register');
  const checkedDay = useCheckedDay();
  const search = useRegisterSearch(text);
  const [pickedFor, setPickedFor] = useState(card && text);

  // A shorter number may be the start of another IČO.
  const isWhole = search.query.kind !== 'name' && text.replace(/\s/g, '').length >= 8;
  const [only, other] = search.answer?.hits ?? [];
  const exact = isWhole && !editing && only && !other && !isListed?.(only) ? only.number : null;
  const known = card?.subject?.number;
  useEffect(() => {
    if (exact && exact !== known) fill({ number: exact, unasked: true });
  }, [exact, known, fill]);

  const isFilled =
    card && !filling && (exact ? exact === known : pickedFor === text || text === '');
  return (
    <Column>
      <SearchField
        value={text}
        onChange={onText}
        placeholder={t('search.placeholder')}
        autoFocus={!card && !editing}
      />
      {isFilled ? (
        <>
          <Banner
            tone={card.stale ? 'warning' : 'good'}
            message={
              card.stale && card.checkedAt
                ? t('stale', { date: checkedDay(card.checkedAt) })
                : t('filled')
            }
          />
          {card.subject?.vatStatus === null && <Banner tone="warning" message={t('pill.noVat')} />}
          <RegisterWarnings warnings={card.warnings} />
        </>
      ) : (
        <>
          {saved}
          <RegisterResults
            search={search}
            isListed={isListed}
            busy={filling}
            onPick={({ number }) => fill({ number }, { onSuccess: () => setPickedFor(text) })}
          />
        </>
      )}
      {onByHand && (
        <Button
          variant="secondary"
          icon={PencilLine}
          label={t('search.byHand')}
          onPress={onByHand}
        />
      )}
    </Column>
  );
}
