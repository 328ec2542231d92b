import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Appear,
  Button,
  Column,
  IconButton,
  LanguagePill,
  ProgressBar,
  Screen,
  Text,
} from '../../components/common';
import { IdentityStep } from '../../components/companies/IdentityStep';
import { InvoicesStep } from '../../components/companies/InvoicesStep';
import { TaxesStep } from '../../components/companies/TaxesStep';
import ReceivedInvitations from '../../components/members/ReceivedInvitations';
import { go, useDiscardGuard, useOptionalCompany } from '../../hooks';
import { SETUP_STEPS, useSetup } from '../../hooks/companies/useSetup';

export default function SetupScreen() {
  const { t } = useTranslation(['companies', 'common', 'settings', 'accountant']);
  const { form, prefill, registered, canSendMail, step, next, back, finishing } = useSetup();
  const [byHand, setByHand] = useState(false);
  const isFirstCompany = useOptionalCompany() === undefined;
  useDiscardGuard(form.formState.isDirty && !finishing);

  const name = SETUP_STEPS[step] ?? 'identity';
  const progress = t('setup.step', { step: step + 1 });
  const showsFields = byHand || prefill.card !== null;
  const mayJoinInstead = isFirstCompany && !showsFields;
  const isLast = step === SETUP_STEPS.length - 1;
  const footer = showsFields && (
    <>
      {step > 0 && (
        <Button variant="secondary" label={t('common:back')} disabled={finishing} onPress={back} />
      )}
      <Button
        grow
        label={t(isLast ? 'setup.finish' : 'common:continue')}
        iconAfter={isLast ? undefined : ArrowRight}
        busy={finishing}
        onPress={next}
      />
    </>
  );

  return (
    // Each step starts at its top.
    <Screen
      key={name}
      title={progress}
      headerLeft={
        isFirstCompany ? (
          <IconButton
            icon={Settings}
            label={t('settings:title')}
            onPress={() => go.link('/settings')}
          />
        ) : undefined
      }
      headerRight={<LanguagePill />}
      footer={footer}
    >
      {mayJoinInstead && <ReceivedInvitations />}
      <ProgressBar
        label={t('setup.title')}
        value={step + 1}
        max={SETUP_STEPS.length}
        tone="brand"
      />
      <Appear>
        <Column gap="xs">
          <Text variant="figure" role="heading" aria-level={2}>
            {t(`setup.${name}.title`)}
          </Text>
          <Text color="muted">{t(`setup.${name}.hint`)}</Text>
        </Column>
      </Appear>
      {name === 'identity' && (
        <IdentityStep
          form={form}
          prefill={prefill}
          showsFields={showsFields}
          onByHand={() => setByHand(true)}
        />
      )}
      {mayJoinInstead && (
        <Button
          variant="secondary"
          label={t('accountant:noCompany')}
          onPress={() => go.link('/clients')}
        />
      )}
      {name === 'taxes' && <TaxesStep form={form} registered={registered} />}
      {name === 'invoices' && (
        <InvoicesStep form={form} registered={registered} canSendMail={canSendMail} />
      )}
    </Screen>
  );
}
