import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { HeroCard, Pill, Text } from '../common';

export function LinkHero({ linked }: { linked: number }) {
  const { t } = useTranslation('channels');
  return (
    <HeroCard>
      {linked > 0 ? (
        <Pill tone="good" icon={Check} label={t('hero.linked', { number: linked })} />
      ) : (
        <Pill label={t('hero.unlinked')} />
      )}
      <Text variant="title" color="onBrand">
        {t('hero.title')}
      </Text>
      <Text color="onBrand">{t('hero.text')}</Text>
    </HeroCard>
  );
}
