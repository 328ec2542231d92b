import type { Dispatch } from '@haler/contract/data-box';
import { defineEvent } from '../../platform';

/** A message was found to have left, to be delivered or to be undeliverable. */
export const dispatchChanged = defineEvent<{ key: string; dispatch: Dispatch }>(
  'data-box.dispatch-changed',
);
