import {
  deliveryRoutes,
  MAIL_KINDS,
  type DeliverySettings,
  type MailKind,
} from '@haler/contract/delivery';
import type { Locale } from '@haler/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Heart from 'lucide-react-native/icons/heart';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Divider,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Section,
  Select,
  SwitchRow,
  UpgradeBanner,
} from '../../components/common';
import { MailTextSheet } from '../../components/delivery/MailTextSheet';
import {
  call,
  useAction,
  useApiAction,
  useApiQuery,
  useLanguage,
  usePlanHas,
  useServerInfo,
} from '../../hooks';
import { useMailLanguages } from '../../hooks/documents/useMailLanguages';

const ICONS = { document: Send, reminder: BellRing, thanks: Heart };

export default function MailSettingsScreen() {
  const { t } = useTranslation(['delivery', 'common']);
  const languages = useMailLanguages();
  const settings = useApiQuery(deliveryRoutes.getSettings);
  const update = useApiAction(deliveryRoutes.updateSettings, { success: t('common:saved') });
  const hasReminders = usePlanHas('automaticReminders');
  const canSendMail = useServerInfo().data?.canSendMail ?? true;
  const [locale, setLocale] = useState<Locale>(useLanguage());
  const text = useAction(
    (kind: MailKind) => call(deliveryRoutes.getText, { query: { kind, locale } }),
    { refresh: false },
  );

  const toggle = (name: keyof DeliverySettings, value: boolean, disabled = false) => (
    <SwitchRow
      label={t(`settings.${name}`)}
      hint={t(`settings.${name}Hint`)}
      value={value}
      disabled={disabled || update.isPending}
      onChange={on => update.mutate({ body: { [name]: on } })}
    />
  );

  return (
    <Screen title={t('settings.title')}>
      {!canSendMail && (
        <Banner tone="warning" title={t('noMail.title')} message={t('noMail.hint')} />
      )}
      <QueryView query={settings}>
        {({ thankYou, automaticReminders }) => (
          <Card>
            {toggle('thankYou', thankYou)}
            <Divider />
            {toggle('automaticReminders', automaticReminders && hasReminders, !hasReminders)}
            {!hasReminders && <UpgradeBanner feature="automaticReminders" />}
          </Card>
        )}
      </QueryView>
      <Section title={t('settings.texts')}>
        <Card>
          <Select
            label={t('language')}
            hint={t('settings.languageHint')}
            options={languages}
            value={locale}
            onChange={setLocale}
          />
        </Card>
        <RowGroup>
          {MAIL_KINDS.map(kind => (
            <ListRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`settings.kinds.${kind}`)}
              onPress={() => text.mutate(kind)}
            />
          ))}
        </RowGroup>
      </Section>
      {text.data && <MailTextSheet saved={text.data} onClose={text.reset} />}
    </Screen>
  );
}
