import { customerRoutes, type Customer } from '@haler/contract/customers';
import { registerRoutes } from '@haler/contract/register';
import { searchTerms, searchText } from '@haler/core/register';
import { isUnanswered, useApiQuery, useDebounced, usePagedQuery, type PagedQuery } from '..';

const PAGE = { limit: 100 };

/** Searches on the device when the whole list is here or the server is not, and on the server otherwise. */
export function useSavedCustomers(search = ''): PagedQuery<Customer> {
  const all = usePagedQuery(customerRoutes.list, { query: PAGE });
  const asked = useDebounced(search.trim());
  const asksServer = asked !== '' && typeof all.data?.nextCursor === 'string';
  const matches = usePagedQuery(
    customerRoutes.list,
    { query: { ...PAGE, search: asked } },
    { enabled: asksServer, offline: false },
  );
  const terms = searchTerms(search);
  if (terms.length === 0) return all;
  const source = asksServer && matches.data && !isUnanswered(matches.error) ? matches : all;
  return {
    ...source,
    items: source.items.filter(one => terms.every(term => searchText(one).includes(term))),
  };
}

/** One customer; offline, the stored list serves for one whose page was never opened. */
export function useCustomer(customerId: string | null | undefined) {
  const { data, error, refetch } = useApiQuery(
    customerRoutes.get,
    { params: { customerId: customerId ?? '' } },
    { enabled: !!customerId },
  );
  const listed = useSavedCustomers().items.find(one => one.id === customerId);
  return {
    data: listed && (!data || listed.version > data.version) ? listed : data,
    error,
    refetch,
  };
}

export const useCustomerCard = (customerId: string) =>
  useApiQuery(registerRoutes.customerCard, { params: { customerId } });
