import { customerRoutes, type Customer } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  MenuButton,
  PagedList,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { DetailsCard, MoneyCard } from '../../components/customers/CustomerFacts';
import { CustomerHero } from '../../components/customers/CustomerHero';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { RegisterCardView } from '../../components/register/RegisterCardView';
import { confirm, go, useApiAction, useMay, usePagedQuery, useParams } from '../../hooks';
import { useCustomer, useCustomerCard } from '../../hooks/customers/useCustomers';

function Actions({ customer: { id, name } }: { customer: Customer }) {
  const { t } = useTranslation(['customers', 'common']);
  const remove = useApiAction(customerRoutes.remove, { success: t('remove.done') });

  async function askToRemove() {
    const question = {
      title: t('remove.title', { name }),
      message: t('remove.message'),
      action: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question))
      remove.mutate({ params: { customerId: id } }, { onSuccess: () => go.backTo('Customers') });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => go.to('EditCustomer', { id })}
      />
      <MenuButton
        title={name}
        actions={[
          { label: t('common:delete'), icon: Trash, destructive: true, onPress: askToRemove },
        ]}
      />
    </>
  );
}

function Page({ customer }: { customer: Customer }) {
  const { t } = useTranslation('customers');
  const customerId = customer.id;
  const card = useCustomerCard(customerId);
  const documents = usePagedQuery(documentRoutes.list, { query: { customerId } });
  const register = customer.kind === 'business' && <RegisterCardView query={card} />;
  const isPressing = !!card.data?.change || !!card.data?.warnings.length;
  return (
    <PagedList
      query={documents}
      header={
        <>
          <CustomerHero customer={customer} />
          {isPressing && register}
          <MoneyCard customerId={customerId} />
          {!isPressing && register}
          <DetailsCard customer={customer} />
          <Section title={t('page.documents')}>{null}</Section>
        </>
      }
      renderItem={row => <DocumentCard row={row} ofOneCustomer />}
      empty={<Text color="muted">{t('page.noDocuments')}</Text>}
    />
  );
}

export default function CustomerScreen() {
  const { t } = useTranslation('customers');
  const query = useCustomer(useParams<'Customer'>().id);
  const mayWrite = useMay('write');
  return (
    <Screen
      title={t('one')}
      scroll={!query.data}
      headerRight={mayWrite && query.data && <Actions customer={query.data} />}
    >
      <QueryView query={query}>{customer => <Page customer={customer} />}</QueryView>
    </Screen>
  );
}
