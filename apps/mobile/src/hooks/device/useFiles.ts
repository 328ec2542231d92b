import type { Route } from '@haler/contract';
import Clipboard from '@react-native-clipboard/clipboard';
import i18next from 'i18next';
import { send, type Input } from '../../api';
import type { AnyInput } from '../../api/request';
import { pickFiles as pick, shareFile as share } from '../../services/device/files';
import type { LocalFile, PickOptions } from '../../types/files';
import { toast } from '../../utils/feedback';
import { showFailure, useAction } from '../common/useAction';

const orSay = <Value>(work: Promise<Value>, fallback: Value) =>
  work.catch((error: unknown) => {
    showFailure(error);
    return fallback;
  });

/** Empty when the user backs out. */
export const pickFiles = (options?: PickOptions) => orSay(pick(options), []);

/** The share sheet on a phone, a download on a computer. */
export const shareFile = (file: LocalFile) => orSay(share(file), false);

/** Downloads a `file` route and shares or saves it: `mutate({ params, query })`. */
export const useShareDownload = <R extends Route & { response: 'file' }>(route: R) =>
  useAction(async (input: Input<R>) => share((await send(route, input as AnyInput)) as LocalFile), {
    refresh: route.method !== 'GET',
  });

export function copyText(text: string) {
  Clipboard.setString(text);
  toast.success(i18next.t('copied'));
}
