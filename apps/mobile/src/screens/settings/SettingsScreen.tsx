import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  LANGUAGE_OPTIONS,
  ListRow,
  OptionSheet,
  RowGroup,
  Screen,
  Text,
} from '../../components/common';
import { NameSheet } from '../../components/settings/NameSheet';
import { go, useLanguage, useMe } from '../../hooks';
import { useChangeLanguage, useSignOut } from '../../hooks/auth/useAccount';
import { LANGUAGE_NAMES, translate } from '../../i18n';
import { useEntries } from '../../navigation/entries';
import { SETTINGS_GROUPS } from '../../navigation/screen-area';
import { colors } from '../../theme';

export default function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'auth']);
  const me = useMe();
  const language = useLanguage();
  const entries = useEntries('settings');
  const changeLanguage = useChangeLanguage();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'name' | 'language' | null>(null);
  const close = () => setSheet(null);

  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ListRow
          left={<Avatar name={me.name ?? me.email} />}
          title={me.name ?? t('name.add')}
          subtitle={me.email}
          right={<Pencil size={18} color={colors.muted} />}
          onPress={() => setSheet('name')}
        />
        <ListRow
          icon={Globe}
          title={t('common:language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setSheet('language')}
        />
      </RowGroup>
      {SETTINGS_GROUPS.map(group => (
        <RowGroup key={group} label={t(`groups.${group}`)}>
          {entries
            .filter(entry => entry.group === group)
            .map(({ label, hint, icon, tone, link }) => (
              <ListRow
                key={link}
                icon={icon}
                tone={tone}
                title={translate(label)}
                subtitle={hint && translate(hint)}
                onPress={() => go.link(link)}
              />
            ))}
        </RowGroup>
      ))}
      <RowGroup>
        <ListRow
          destructive
          icon={LogOut}
          title={t('auth:signOut.action')}
          right={null}
          onPress={() => signOut.mutate()}
        />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {t('common:notAdviser')}
      </Text>
      {sheet === 'name' && <NameSheet onClose={close} />}
      <OptionSheet
        title={t('common:language')}
        visible={sheet === 'language'}
        onClose={close}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chosen => changeLanguage.mutate(chosen)}
      />
    </Screen>
  );
}
