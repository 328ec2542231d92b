import { bankRoutes, type BankAccountStatus } from '@haler/contract/bank';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../components/bank/AccountRow';
import { ConnectForm } from '../../components/bank/ConnectForm';
import {
  Banner,
  Button,
  Gone,
  QueryView,
  RowGroup,
  Screen,
  Text,
  UpgradeBanner,
} from '../../components/common';
import {
  confirm,
  go,
  useApiAction,
  useApiQuery,
  useFormat,
  useMay,
  useParams,
  usePlanHas,
} from '../../hooks';

function Connection({ account }: { account: BankAccountStatus }) {
  const { t } = useTranslation('bank');
  const { dateTime } = useFormat();
  const [mayWrite, mayManage, inPlan] = [
    useMay('write'),
    useMay('manage'),
    usePlanHas('directBank'),
  ];
  const { connection, directBank } = account;
  const call = { params: { accountId: account.id } };
  const sync = useApiAction(bankRoutes.sync, { success: result => t('result.title', result) });
  const disconnect = useApiAction(bankRoutes.disconnect);
  const needsCredentials = !connection || connection.state === 'needsOwner';

  async function askToDisconnect() {
    const action = t('account.disconnect');
    if (
      await confirm({
        title: action,
        message: t('account.disconnectHint'),
        action,
        destructive: true,
      })
    )
      disconnect.mutate(call);
  }

  if (!directBank)
    return (
      <Banner
        message={t('account.noDirect')}
        action={mayWrite && { label: t('notices.title'), onPress: () => go.to('BankNotices') }}
      />
    );
  return (
    <>
      {connection && (
        <Text color="muted" align="center">
          {t('account.lastRead', { when: dateTime(connection.syncedAt) })}
        </Text>
      )}
      {!inPlan && <UpgradeBanner feature="directBank" />}
      {inPlan &&
        needsCredentials &&
        (mayManage ? (
          <ConnectForm accountId={account.id} bank={directBank} />
        ) : (
          <Banner message={t('account.ownerOnly')} />
        ))}
      {inPlan && connection && mayWrite && (
        <Button
          variant="tinted"
          label={t('account.sync')}
          busy={sync.isPending}
          onPress={() => sync.mutate(call)}
        />
      )}
      {connection && mayManage && (
        <Button
          variant="dangerTinted"
          label={t('account.disconnect')}
          busy={disconnect.isPending}
          onPress={askToDisconnect}
        />
      )}
    </>
  );
}

export default function AccountScreen() {
  const { t } = useTranslation('bank');
  const { id } = useParams<'BankAccount'>();
  return (
    <Screen title={t('account.title')}>
      <QueryView query={useApiQuery(bankRoutes.accounts)}>
        {({ items }) => {
          const account = items.find(one => one.id === id);
          if (!account) return <Gone />;
          return (
            <>
              <RowGroup>
                <AccountRow account={account} />
              </RowGroup>
              <Connection account={account} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
