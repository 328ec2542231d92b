import { ledgerAccount, ledgerRoutes, type LedgerAccount } from '@haler/contract/ledger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormSheet,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  TextField,
} from '../../components/common';
import { rules, useApiAction, useAppForm } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

const { shape } = ledgerAccount;
const schema = object({
  code: rules.text(shape.code),
  czechName: rules.text(shape.czechName),
  name: rules.optionalText(shape.name),
});

function AccountSheet({ account, onClose }: { account: LedgerAccount; onClose: () => void }) {
  const { t } = useTranslation(['ledger', 'common']);
  const { say, accounts } = useLedger();
  const form = useAppForm(schema, account);
  const { control } = form;
  const save = useApiAction(ledgerRoutes.saveAccount, { form });
  const submit = form.handleSubmit(values =>
    !account.code && accounts.some(one => one.code === values.code)
      ? form.setError('code', { message: t('codeTaken') })
      : save.mutate(
          { body: { ...values, name: values.name || values.czechName } },
          { onSuccess: onClose },
        ),
  );
  return (
    <FormSheet
      title={`${say('account')} ${account.code}`}
      form={form}
      busy={save.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      {!account.code && (
        <TextField
          control={control}
          name="code"
          kind="digits"
          label={t('code')}
          hint={t('codeHint')}
        />
      )}
      <TextField control={control} name="czechName" label={t('czechName')} />
      <TextField control={control} name="name" label={t('name')} />
    </FormSheet>
  );
}

export default function ChartScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const { books, mayWrite } = useLedger();
  const [editing, setEditing] = useState<LedgerAccount | null>(null);
  return (
    <Screen
      title={t('chart')}
      action={
        mayWrite && {
          label: t('common:add'),
          onPress: () => setEditing({ code: '', czechName: '', name: '' }),
        }
      }
    >
      <QueryView query={books}>
        {({ accounts }) => (
          <RowGroup>
            {accounts.map(one => (
              <ListRow
                key={one.code}
                title={`${one.code} ${one.name}`}
                subtitle={one.name === one.czechName ? null : one.czechName}
                onPress={mayWrite ? () => setEditing(one) : undefined}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {editing && <AccountSheet account={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
