import { memberMay, planHas } from '@haler/core';
import { useMe, useOptionalCompany } from '../hooks/common/useSession';
import { SCREEN_AREAS } from './areas';
import type { Placed, ScreenArea } from './screen-area';

type Slot = Exclude<keyof ScreenArea, 'screens'>;
export type EntryOf<Name extends Slot> = NonNullable<ScreenArea[Name]>[number];

/** What the areas put in one place of the app, as far as this user's role and plan show it. */
export function useEntries<Name extends Slot>(slot: Name): EntryOf<Name>[] {
  const me = useMe();
  const company = useOptionalCompany();
  const shown = ({ needs = 'read', feature, when, withoutCompany }: Placed) =>
    !company
      ? withoutCompany
      : memberMay(company, needs) &&
        (!feature || planHas(company.plan, feature)) &&
        (when?.({ me, company }) ?? true);
  return SCREEN_AREAS.flatMap((area): EntryOf<Name>[] => area[slot] ?? [])
    .filter(shown)
    .sort((a, b) => a.order - b.order);
}
