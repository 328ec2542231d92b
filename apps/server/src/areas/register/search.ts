import type { RegisterHit, RegisterSearch } from '@haler/contract/register';
import { foldedWords } from '@haler/core';
import { readRegisterQuery, type NameQuery } from '@haler/core/register';
import type { AresSubject } from '../../outside/ares/subject';
import { subjectWarnings } from './cards';
import { lookUpNumber } from './look-up';
import type { Asker } from './manners';
import { recallOne, type Known } from './memory';
import { searchKey, searches, vatEntries } from './sources';

const LISTED = 10;

const nothing = (outcome: RegisterSearch['outcome']): RegisterSearch => ({
  outcome,
  hits: [],
  total: 0,
  staleSince: null,
});

function listing(
  asker: Asker,
  subjects: AresSubject[],
  total: number,
  known: Known<unknown>,
): RegisterSearch {
  const hits = subjects.slice(0, LISTED).map((subject): RegisterHit => ({
    number: subject.ico,
    ico: subject.ico,
    name: subject.name,
    town: subject.address.city,
    country: subject.address.country,
    legalForm: subject.legalForm,
    warnings: subjectWarnings(subject, asker.platform.clock.today()),
  }));
  return {
    outcome: 'found',
    hits,
    total,
    staleSince: known.stale ? known.checkedAt.toISOString() : null,
  };
}

/** ARES does not rank, so names that begin with what was typed go first, the shortest on top. */
function ranked(subjects: AresSubject[], typed: string) {
  const start = foldedWords(typed).join(' ');
  const distance = ({ name }: AresSubject) =>
    (foldedWords(name).join(' ').startsWith(start) ? 0 : 1000) + name.length;
  return subjects.toSorted((a, b) => distance(a) - distance(b));
}

async function searchNames(asker: Asker, readings: NameQuery[]): Promise<RegisterSearch> {
  for (const reading of readings) {
    const known = await recallOne(asker, searches, searchKey(reading));
    if (!known || (known.stale && !known.value)) return nothing('unknown');
    if (known.value?.tooMany) return nothing('tooMany');
    if (known.value)
      return listing(asker, ranked(known.value.subjects, reading.name), known.value.total, known);
  }
  return nothing('notFound');
}

async function searchNumber(asker: Asker, number: string): Promise<RegisterSearch> {
  const { outcome, subject, stale, checkedAt } = await lookUpNumber(asker, number);
  if (!subject) return nothing(outcome === 'notFound' && !stale ? 'notFound' : 'unknown');
  const hit = { ...subject, town: subject.address.city, country: subject.address.country };
  return { outcome: 'found', hits: [hit], total: 1, staleSince: stale ? checkedAt : null };
}

/** ARES has no search by DIČ, so the VAT register gives a name to search for, and the DIČ picks. */
async function searchPersonalDic(asker: Asker, dic: string): Promise<RegisterSearch> {
  const entry = await recallOne(asker, vatEntries, dic);
  if (!entry) return nothing('unknown');
  const words = entry.value?.searchName?.split(/[\s,]+/).filter(word => !word.endsWith('.'));
  if (!words?.length) return nothing('personalNumber');
  const reading = { name: words.slice(0, 2).join(' '), town: entry.value?.searchTown ?? undefined };
  const known = await recallOne(asker, searches, searchKey(reading));
  if (!known) return nothing('unknown');
  const owners = known.value?.subjects.filter(subject => subject.dic === dic) ?? [];
  return owners.length > 0
    ? listing(asker, owners, owners.length, known)
    : nothing('personalNumber');
}

/** Finds businesses by whatever was typed. An outage is an outcome, never a throw. */
export async function searchRegister(asker: Asker, typed: string): Promise<RegisterSearch> {
  const query = readRegisterQuery(typed);
  if (query.kind === 'tooShort') return nothing('tooShort');
  if (query.kind === 'name') return searchNames(asker, query.readings);
  return query.kind === 'dic'
    ? searchPersonalDic(asker, query.number)
    : searchNumber(asker, query.number);
}
