import type { WatchedCard } from '@haler/contract/register';
import { found, type Scope } from '../../platform';
import { toChange } from './changes';
import { lookUpNumber, registerNumberOf } from './look-up';
import { recordChecks, type Party } from './record-checks';

/** The register card of a customer or of the company. Looking at it counts as the weekly check. */
export async function partyCard(scope: Scope, load: () => Promise<Party>): Promise<WatchedCard> {
  const party = await load();
  const card = await lookUpNumber(scope, registerNumberOf(party), {
    withFileNumber: 'vatHistory' in party,
  });
  if (card.outcome === 'noNumber') return { ...card, change: null };
  const check = await scope.transact(async () => {
    // The party may have been deleted while the register answered.
    await load();
    return found((await recordChecks(scope, [party], () => card))[0]);
  });
  return { ...card, warnings: check.warnings, change: toChange(check, party.name) };
}
