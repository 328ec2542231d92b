import type { Answer, BodyInput, Route } from '@haler/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  dropWaiting,
  listWaiting,
  OUTBOX_KEY,
  type WaitingItem,
} from '../../services/offline/outbox';
import { overwriteWith, retryWaiting, saveOrQueue, syncWaiting } from '../../services/offline/sync';
import { toast } from '../../utils/feedback';
import { useAction, type ActionOptions } from './useAction';
import { useCompany, useMe } from './useSession';

export type { WaitingItem };

type Saving = Route & { method: 'POST' | 'PUT' | 'PATCH' };

interface Change<R extends Route> {
  /** The record's id; `newId()` for a new one, made once when its form opens. */
  id: string;
  /** Names it in the list of waiting work. */
  label: string;
  body: Omit<BodyInput<R>, 'id' | 'version'>;
  /** The version that an edit started from. Left out, the record is created. */
  version?: number;
}

const targetOf = ({ method, path }: Saving) => ({ method, path });

/** Saves a customer or a draft. The result is the saved record, or null when it waits on the device. */
export function useOfflineSave<R extends Saving>(
  { kind, create, update }: { kind: WaitingItem['kind']; create: R; update?: Saving },
  { success, ...options }: Omit<ActionOptions, 'success'> & { success?: string } = {},
) {
  const { t } = useTranslation();
  const owner = { userId: useMe().id, companyId: useCompany().id };
  return useAction(async (change: Change<R>) => {
    const routes = { create: targetOf(create), update: update && targetOf(update) };
    const saved = await saveOrQueue({ ...change, ...owner, ...routes, kind });
    if (saved === null) toast.info(t('offline.saved'));
    else if (success) toast.success(success);
    void syncWaiting();
    return saved as Answer<R> | null;
  }, options);
}

/** All of the user's waiting work, in every company; undefined for the moment that it takes to read. */
export function useAllWaiting() {
  const { id } = useMe();
  return useQuery({ queryKey: [...OUTBOX_KEY, id], queryFn: () => listWaiting(id) }).data;
}

export function useWaiting(kind?: WaitingItem['kind']): WaitingItem[] {
  const { id } = useCompany();
  return (
    useAllWaiting()?.filter(item => item.companyId === id && (!kind || item.kind === kind)) ?? []
  );
}

export const useWaitingActions = () => ({
  retry: useAction(retryWaiting),
  overwrite: useAction(overwriteWith),
  discard: useAction(async (item: WaitingItem) => {
    await dropWaiting(item);
    await syncWaiting();
  }),
});
