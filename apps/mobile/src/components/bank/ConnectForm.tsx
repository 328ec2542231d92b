import { bankRoutes, type BankCredentials } from '@haler/contract/bank';
import { DIRECT_BANK_NAMES, type DirectBank } from '@haler/core/matching';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useAppForm, useDiscardGuard } from '../../hooks';
import { Button, Card, CopyRow, Text, TextField } from '../common';
import { KeyFileField } from './KeyFileField';

const FIELDS = {
  fio: ['token'],
  moneta: ['token'],
  creditas: ['token', 'accountId'],
  raiffeisenbank: ['clientId', 'certificate', 'password'],
  revolut: ['clientId', 'code'],
} as const;

function RevolutCertificate() {
  const { t } = useTranslation('bank');
  const { data, isPending, mutate } = useApiAction(bankRoutes.revolutCertificate, {
    refresh: false,
  });
  if (!data)
    return (
      <Button
        variant="tinted"
        label={t('field.showCertificate')}
        busy={isPending}
        onPress={() => mutate({})}
      />
    );
  return (
    <>
      <CopyRow
        label={t('field.certificate')}
        value={`${data.certificate.slice(0, 27)}…`}
        copy={data.certificate}
      />
      <CopyRow label={t('field.redirect')} value={data.redirectUrl} />
    </>
  );
}

export function ConnectForm({ accountId, bank }: { accountId: string; bank: DirectBank }) {
  const { t } = useTranslation('bank');
  const names = FIELDS[bank];
  const schema = object(Object.fromEntries(names.map(name => [name, rules.text()])));
  const form = useAppForm(schema, Object.fromEntries(names.map(name => [name, ''])));
  useDiscardGuard(form.formState.isDirty);
  const connect = useApiAction(bankRoutes.connect, {
    form,
    success: result => t('result.title', result),
  });
  const submit = form.handleSubmit(values =>
    connect.mutate({ params: { accountId }, body: { ...values, bank } as BankCredentials }),
  );

  return (
    <Card title={t('connect.title', { bank: DIRECT_BANK_NAMES[bank] })}>
      <Text>{t(`connect.how.${bank}`)}</Text>
      {bank === 'revolut' && <RevolutCertificate />}
      {names.map(name =>
        name === 'certificate' ? (
          <KeyFileField
            key={name}
            control={form.control}
            name={name}
            label={`${t('field.certificate')} (.p12)`}
            as="base64"
          />
        ) : (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={t(`field.${name}`)}
            kind={name.endsWith('Id') ? 'url' : 'secret'}
          />
        ),
      )}
      <Text variant="caption" color="muted">
        {t('connect.effect')}
      </Text>
      <Button label={t('connect.action')} busy={connect.isPending} onPress={submit} />
    </Card>
  );
}
