import { ledgerAccount, ledgerRoutes, type LedgerAccount } from '@haler/contract/ledger';
import { fold } from '@haler/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  EmptyState,
  FormSheet,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SearchField,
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

/** An account's first digit is its class in the Czech chart. */
const CLASSES = ['0', '1', '2', '3', '4', '5', '6', '7', 'other'] as const;
const classOf = ({ code }: LedgerAccount) => CLASSES.find(one => one === code[0]) ?? 'other';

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
      <TextField control={control} name="name" label={t('name')} hint={t('nameHint')} />
    </FormSheet>
  );
}

export default function ChartScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const { books, mayWrite } = useLedger();
  const [search, setSearch] = useState('');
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
      <SearchField value={search} onChange={setSearch} />
      <QueryView query={books}>
        {({ accounts }) => {
          const matching = accounts.filter(({ code, name, czechName }) =>
            fold(`${code} ${name} ${czechName}`).includes(fold(search.trim())),
          );
          if (matching.length === 0)
            return (
              <EmptyState
                icon={SearchX}
                title={t('common:nothingFound')}
                hint={t('common:nothingFoundHint')}
              />
            );
          return CLASSES.map(group => (
            <RowGroup key={group} label={t(`classes.${group}`)}>
              {matching
                .filter(one => classOf(one) === group)
                .map(one => (
                  <ListRow
                    key={one.code}
                    title={`${one.code} ${one.name}`}
                    subtitle={one.name === one.czechName ? null : one.czechName}
                    onPress={mayWrite ? () => setEditing(one) : undefined}
                  />
                ))}
            </RowGroup>
          ));
        }}
      </QueryView>
      {editing && <AccountSheet account={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
