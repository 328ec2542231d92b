import type { BankAccountStatus } from '@haler/contract/bank';
import { PLAN_NAMES } from '@haler/contract/plans';
import { lowestPlanWith } from '@haler/core';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import { confirm, go, usePlanHas } from '../../hooks';
import { ListRow, Pill } from '../common';

/** The way to a first direct connection. Further ones start from their account's row. */
export function ConnectRow({ accounts }: { accounts: readonly BankAccountStatus[] }) {
  const { t } = useTranslation('bank');
  const inPlan = usePlanHas('directBank');
  if (accounts.some(one => one.connection)) return null;
  const title = t('account.connect');

  async function start() {
    // Any foreign account might be Revolut's, so it is no reason to skip the list of banks.
    const account = accounts.find(one => one.directBank && one.directBank !== 'revolut');
    if (account) return go.to('BankAccount', { id: account.id });
    if (await confirm({ title, message: t('account.noneDirect'), action: t('account.add') }))
      go.link('/settings/accounts');
  }

  return (
    <ListRow
      icon={Plug}
      title={title}
      subtitle={t('account.connectHint')}
      below={!inPlan && <Pill tone="brand" label={PLAN_NAMES[lowestPlanWith('directBank')]} />}
      onPress={start}
    />
  );
}
