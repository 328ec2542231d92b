import { isDeepStrictEqual } from 'node:util';
import type { RegisterSubject, WatchedDetails } from '@haler/contract/register';
import { addressLines, foldedWords, type Address } from '@haler/core';

export type Details = Required<WatchedDetails>;

const letters = (text: string) => foldedWords(text).join('');
// People leave out the part of the town, and that is no move.
const place = (address: Address) => letters(addressLines({ ...address, district: null }).join(' '));

function namesAndAddresses(saved: Details, subject: RegisterSubject): WatchedDetails[] {
  const renamed = subject.name !== '' && letters(subject.name) !== letters(saved.name);
  const moved = subject.address.city !== '' && place(subject.address) !== place(saved.address);
  // VIES spells names and addresses in each state's own way, so a difference there says nothing.
  if (!subject.ico) return [];
  return [renamed ? { name: subject.name } : {}, moved ? { address: subject.address } : {}];
}

function vatDetails(
  saved: Details,
  { vatStatus, dic, ico }: RegisterSubject,
  isOwn: boolean,
): WatchedDetails {
  if (vatStatus === null || !ico) return {};
  const statusDiffers = saved.vatStatus !== null && saved.vatStatus !== vatStatus;
  // One's own DIČ outlives a VAT registration: income tax needs it.
  const dicDiffers =
    dic === null ? statusDiffers && !isOwn && saved.dic !== null : dic !== saved.dic;
  if (!statusDiffers && !dicDiffers) return {};
  return { ...(saved.vatStatus !== vatStatus && { vatStatus }), ...(dicDiffers && { dic }) };
}

/** What the register says differently, bar what the user has already turned down; null if nothing. */
export function findDifferences(
  saved: Details,
  subject: RegisterSubject,
  dismissed: WatchedDetails,
  isOwn: boolean,
) {
  const isNew = (part: WatchedDetails) => !isDeepStrictEqual({ ...dismissed, ...part }, dismissed);
  const registered = [...namesAndAddresses(saved, subject), vatDetails(saved, subject, isOwn)]
    .filter(isNew)
    .reduce<WatchedDetails>((all, part) => ({ ...all, ...part }), {});
  if (Object.keys(registered).length === 0) return null;
  const old: WatchedDetails = Object.fromEntries(
    Object.entries(saved).filter(([field]) => field in registered),
  );
  return { saved: old, registered };
}
