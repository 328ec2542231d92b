import type { Route } from '@haler/contract';
import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { ApiError, describeError, send, type Input, type Result } from '../../api';
import { refreshAll } from '../../api/query-client';
import type { AnyInput } from '../../api/request';
import { canOpen, go } from '../../navigation/go';
import { confirm, toast } from '../../utils/feedback';

const PLAN_LINK = '/settings/plan';

export interface ActionOptions<Value = unknown> {
  /** A toast to show when it worked. */
  success?: string | ((value: Value) => string);
  /** The form whose fields get the server's objections. */
  form?: { setError(name: never, error: { message: string }): void };
  /** Return true when the screen deals with this failure itself. */
  onError?: (error: Error) => boolean | void;
  /** False when it changes nothing on the server. */
  refresh?: boolean;
}

/** Says which limit was reached, and offers the plans. */
export async function offerUpgrade(message: string) {
  const title = i18next.t('upgrade.title');
  if (!canOpen(PLAN_LINK)) await confirm({ title, message, action: i18next.t('ok'), cancel: null });
  else if (
    await confirm({
      title,
      message,
      action: i18next.t('upgrade.seePlans'),
      cancel: i18next.t('notNow'),
    })
  )
    go.link(PLAN_LINK);
}

export function showFailure(error: unknown, form?: ActionOptions['form']) {
  if (error instanceof ApiError) {
    if (error.status === 401) return;
    if (error.status === 402) return void offerUpgrade(error.message);
    // The role, the version or the number series has moved on since this screen loaded.
    if (error.status === 403 || error.status === 409) void refreshAll();
    for (const [name, message] of Object.entries(error.fields ?? {}))
      form?.setError(name as never, { message });
  }
  toast.error(describeError(error));
}

/** Runs any change: shows its failure or success, then refreshes what is on screen. */
export function useAction<Value, Argument = void>(
  run: (argument: Argument) => Promise<Value>,
  { success, form, onError, refresh = true }: ActionOptions<Value> = {},
) {
  return useMutation({
    mutationFn: (argument: Argument) => run(argument),
    onSuccess(value) {
      const message = typeof success === 'function' ? success(value) : success;
      if (message) toast.success(message);
      if (refresh) void refreshAll();
    },
    onError(error) {
      if (onError?.(error) !== true) showFailure(error, form);
    },
  });
}

/** `useAction` for one route: `mutate({ params, query, body, files })`. */
export const useApiAction = <R extends Route>(route: R, options?: ActionOptions<Result<R>>) =>
  useAction((input: Input<R>) => send(route, input as AnyInput) as Promise<Result<R>>, {
    refresh: route.method !== 'GET',
    ...options,
  });
