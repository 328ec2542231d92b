import { accountRoutes, type Me, type Membership } from '@haler/contract/account';
import { memberMay, planHas, type Permission, type PlanFeature } from '@haler/core';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { call } from '../../api';
import { go } from '../../navigation/go';
import { reloadUser } from '../../services/session';
import { store, useAppState } from '../../store';
import { companyChosen } from '../../store/slices/session';

/** A screen renders once more after sign-out, on its way off, and still needs its value then. */
function useLastKnown<Value>(value: Value | null | undefined): Value {
  const last = useRef(value);
  last.current = value ?? last.current;
  if (!last.current) throw new Error('This screen needs a signed-in user with a company');
  return last.current;
}

export const useMe = (): Me => useLastKnown(useAppState(state => state.session.me));

/** For the few screens that also open before a company exists. */
export const useOptionalCompany = (): Membership | undefined =>
  useAppState(({ session }) => session.me?.companies.find(one => one.id === session.companyId));

export const useCompany = (): Membership => useLastKnown(useOptionalCompany());

export function useMay(permission: Permission) {
  const company = useOptionalCompany();
  return company !== undefined && memberMay(company, permission);
}

export const usePlanHas = (feature: PlanFeature) =>
  planHas(useOptionalCompany()?.plan ?? 'basic', feature);

export const useOnline = () => useAppState(state => state.connection.online);

export const useServerInfo = () =>
  useQuery({
    queryKey: ['server'],
    queryFn: () => call(accountRoutes.serverInfo),
    meta: { keep: true },
  });

/** Makes a company the active one, also one just created or joined, and opens `link` in it. */
export async function enterCompany(id: string, link = '/') {
  if (!store.getState().session.me?.companies.some(one => one.id === id)) await reloadUser();
  store.dispatch(companyChosen(id));
  go.restart(link);
}
