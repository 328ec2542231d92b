import Globe from 'lucide-react-native/icons/globe';
import { UI_LANGUAGES } from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeLanguage } from '../../hooks/auth/useAccount';
import { useLanguage } from '../../hooks/common/useFormat';
import { LANGUAGE_NAMES } from '../../i18n';
import { Button } from './Button';
import { OptionSheet } from './overlays/OptionSheet';

export const LANGUAGE_OPTIONS = UI_LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The language switch at the top right of sign-in and set-up. */
export function LanguagePill() {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = useChangeLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={Globe}
        label={LANGUAGE_NAMES[language]}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={t('language')}
        visible={open}
        onClose={() => setOpen(false)}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chosen => change.mutate(chosen)}
      />
    </>
  );
}
