import { companyRoutes, type Company } from '@haler/contract/companies';
import type { ComponentType } from 'react';
import { useApiQuery } from '../../hooks';
import { Pending, Screen } from '../common';

export interface CompanyPageProps {
  title: string;
  company: Company;
}

/** Shows a settings page once the company has loaded, and a skeleton or the error until then. */
export function CompanyLoader({
  title,
  page: Page,
}: {
  title: string;
  page: ComponentType<CompanyPageProps>;
}) {
  const query = useApiQuery(companyRoutes.get);
  if (query.data) return <Page title={title} company={query.data} />;
  return (
    <Screen title={title}>
      <Pending query={query} />
    </Screen>
  );
}
