import type { Body } from '@haler/contract';
import type { dataBoxRoutes } from '@haler/contract/data-box';
import { audit, lockKey, requireVersion, type Scope } from '../../platform';
import { getLetterRow, saveLetter } from './store-letter';

export const updateLetter = (
  scope: Scope,
  letterId: string,
  { version, state, deadline }: Body<typeof dataBoxRoutes.update>,
) =>
  scope.transact(async tx => {
    await lockKey(tx, `letter:${letterId}`);
    requireVersion(await getLetterRow(scope, letterId), version);
    await audit(scope, 'letter.changed', letterId, { state, deadline });
    return saveLetter(scope, letterId, {
      version: version + 1,
      state,
      correctedDeadline: deadline,
    });
  });
