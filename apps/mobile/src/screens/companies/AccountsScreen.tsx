import { companyRoutes, type CompanyAccount } from '@haler/contract/companies';
import { registerRoutes } from '@haler/contract/register';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, MenuButton, RowGroup, Screen, Text } from '../../components/common';
import { AccountSheet } from '../../components/companies/AccountSheet';
import { CompanyLoader, type CompanyPageProps } from '../../components/companies/CompanyLoader';
import { accountNumber } from '../../components/register/RegisterCardView';
import { RegisterWarnings } from '../../components/register/RegisterWarnings';
import { confirm, useApiAction, useApiQuery } from '../../hooks';

function Accounts({ title, company }: CompanyPageProps) {
  const { t } = useTranslation(['companies', 'common']);
  const [open, setOpen] = useState<CompanyAccount | 'new' | null>(null);
  const card = useApiQuery(registerRoutes.companyCard, {}, { enabled: company.vatPayer }).data;
  const published =
    company.vatPayer && card?.subject?.vatStatus === 'payer'
      ? card.subject.publishedAccounts
      : null;
  const update = useApiAction(companyRoutes.updateAccount, { success: t('common:saved') });
  const remove = useApiAction(companyRoutes.removeAccount);
  const add = (label: string) => ({ label, onPress: () => setOpen('new') });

  async function askToRemove({ id, iban }: CompanyAccount) {
    const question = {
      title: t('accounts.removeTitle', { name: accountNumber(iban) }),
      message: t('accounts.removeMessage'),
      action: t('accounts.remove'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params: { accountId: id } });
  }

  const currencies = [...new Set(company.accounts.map(account => account.currency))];
  const describe = ({ isDefault, label, iban }: CompanyAccount) =>
    [
      isDefault && t('accounts.default'),
      label,
      published?.includes(iban) === false && t('accounts.notPublished'),
    ]
      .filter(Boolean)
      .join(' · ');
  const actionsOf = (account: CompanyAccount) => [
    { label: t('common:edit'), icon: Pencil, onPress: () => setOpen(account) },
    !account.isDefault && {
      label: t('accounts.makeDefault', { currency: account.currency }),
      icon: Star,
      onPress: () =>
        update.mutate({ params: { accountId: account.id }, body: { isDefault: true } }),
    },
    {
      label: t('accounts.remove'),
      icon: Trash,
      destructive: true,
      onPress: () => askToRemove(account),
    },
  ];

  return (
    <Screen title={title} action={add(t('common:add'))}>
      <RegisterWarnings
        warnings={card?.warnings.filter(({ code }) => code === 'ownAccountNotPublished') ?? []}
      />
      {currencies.map(currency => (
        <RowGroup key={currency} label={currency}>
          {company.accounts
            .filter(account => account.currency === currency)
            .map(account => (
              <ListRow
                key={account.id}
                icon={Landmark}
                title={accountNumber(account.iban)}
                subtitle={describe(account)}
                right={
                  <MenuButton
                    title={accountNumber(account.iban)}
                    label={t('common:moreFor', { name: accountNumber(account.iban) })}
                    actions={actionsOf(account)}
                  />
                }
              />
            ))}
        </RowGroup>
      ))}
      {company.accounts.length === 0 ? (
        <EmptyState
          icon={Landmark}
          title={t('accounts.empty')}
          hint={t('accounts.emptyHint')}
          action={add(t('accounts.add'))}
        />
      ) : (
        <Text variant="small" color="muted">
          {t('accounts.explain')}
        </Text>
      )}
      {open && (
        <AccountSheet
          account={open === 'new' ? undefined : open}
          published={published}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}

export default function AccountsScreen() {
  const { t } = useTranslation('companies');
  return <CompanyLoader title={t('accounts.title')} page={Accounts} />;
}
