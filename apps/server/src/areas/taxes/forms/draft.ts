import type { Company } from '@haler/contract/companies';
import type { FigureSource, FormKey, FormLine, TaxNote } from '@haler/contract/taxes';
import type { Minor } from '@haler/core';
import { taxOfficeName } from '@haler/core/companies';
import { taxOfficeBox, type TaxProfile } from '@haler/core/taxes';
import type { Submission } from '@haler/formats/state-forms';
import type * as StateForms from '@haler/formats/state-forms';
import { sha256, type Scope } from '../../../platform';
import type { FiledFigures } from '../tables';
import type { TextKey, Words } from '../texts';

/** What all three annual forms are worked out from. */
export type YearBooks = Record<
  'sources' | 'unconverted' | 'deductible' | 'excluded',
  FigureSource[]
> & { notes: TaxNote[] };

export interface FormContext extends FormKey {
  scope: Scope;
  company: Company;
  year: number;
  profile: TaxProfile;
  profileSaved: boolean;
  words: Words;
  /** Shared by the forms of one request, so that each year is read once. */
  yearsRead?: Map<number, YearBooks>;
}

export type DraftLine = Omit<FormLine, 'traced'> & { sources?: () => FigureSource[] };

/** One form, worked out from the books. */
export interface FormDraft {
  lines: DraftLine[];
  figures: FiledFigures;
  /** About the figures; with a blocking one they are not to be paid or filed. */
  notes: TaxNote[];
  /** Why the figures, though right, cannot be made into the official file. */
  obstacles?: TaxNote[];
  /** The profile's fields that the official file needs. */
  needs: (keyof TaxProfile)[];
  recipient: { name: string; box: string } | null;
  isEmpty?: boolean;
  /** The balance rests on advances that the user may have forgotten to enter. */
  isBalanceDoubtful?: boolean;
  toXml?: (
    writers: typeof StateForms,
    submission: Submission,
    filed: FiledFigures | null,
  ) => string;
}

export const digestOf = (figures: unknown) => sha256(JSON.stringify(figures));

export const profileLink = (year: number) => `/taxes/profile?year=${year}`;
export const formLink = ({ form, period }: FormKey) => `/taxes/form?form=${form}&period=${period}`;
export const COMPANY_LINK = '/settings/vat';

export const plainLine = (
  words: Words,
  key: TextKey,
  amount: Minor,
  how: string | null = null,
  sources?: FigureSource[],
): DraftLine => ({
  key,
  label: words.say(key),
  how,
  amount,
  vat: null,
  sources: sources?.length ? () => sources : undefined,
});

export function taxOfficeOf({ taxOffice }: Company) {
  const [name, box] = [taxOfficeName(taxOffice), taxOfficeBox(taxOffice)];
  return name && box ? { name, box } : null;
}
