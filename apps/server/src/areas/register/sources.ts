import type { NameQuery } from '@haler/core/register';
import type { AresMatches } from '../../outside/ares/answers';
import {
  ARES_BATCH,
  getFileNumber,
  getSubject,
  getSubjects,
  searchByName,
} from '../../outside/ares/client';
import type { AresSubject } from '../../outside/ares/subject';
import type { Answer } from '../../outside/registers/answer';
import type { VatEntry } from '../../outside/vat-register/answers';
import { VAT_REGISTER_BATCH, getVatEntries } from '../../outside/vat-register/client';
import type { ViesResult } from '../../outside/vies/answers';
import { checkVatNumber } from '../../outside/vies/client';
import type { Endpoint } from '../../platform';
import { REGISTERS, politely, type Asker, type Register } from './manners';
import { remember, type Source } from './memory';

const one = <T>(key: string, answer: Answer<T>) =>
  new Map<string, T | null>(
    answer.outcome === 'unknown' ? [] : [[key, answer.outcome === 'found' ? answer.value : null]],
  );

const oneByOne = <T>(
  name: string,
  register: Register,
  call: (endpoint: Endpoint, key: string) => Promise<Answer<T>>,
): Source<T> => ({
  name,
  batchSize: 1,
  ask: async (asker, [key = '']) =>
    one(key, await politely(asker, register, endpoint => call(endpoint, key))),
});

const byIco = (subjects: AresSubject[]) => new Map(subjects.map(subject => [subject.ico, subject]));
const singleSubject = oneByOne('subject', REGISTERS.ares, getSubject);

export const subjects: Source<AresSubject> = {
  name: 'subject',
  batchSize: ARES_BATCH,
  async ask(asker, icos) {
    if (icos.length === 1) return singleSubject.ask(asker, icos);
    const answer = await politely(asker, REGISTERS.ares, ares => getSubjects(ares, icos));
    if (answer.outcome !== 'found' || answer.value.tooMany) return new Map();
    const listed = byIco(answer.value.subjects);
    // Being left out means "not found" only if the list is whole.
    const isWhole = answer.value.subjects.length >= answer.value.total;
    return isWhole ? new Map(icos.map(ico => [ico, listed.get(ico) ?? null])) : listed;
  },
};

export const searchKey = ({ name, town = '' }: NameQuery) => `${name}\n${town}`.toLowerCase();

export const searches: Source<AresMatches> = {
  name: 'search',
  batchSize: 1,
  async ask(asker: Asker, [key = '']) {
    const [name = '', town] = key.split('\n');
    const answer = await politely(asker, REGISTERS.ares, ares =>
      searchByName(ares, { name, town: town || undefined }),
    );
    if (answer.outcome !== 'found') return new Map();
    // Hits are whole subjects, so choosing one needs no second call.
    await remember(asker.platform, subjects, byIco(answer.value.subjects));
    const isEmpty = answer.value.subjects.length === 0 && !answer.value.tooMany;
    return new Map([[key, isEmpty ? null : answer.value]]);
  },
};

export const fileNumbers = oneByOne('file-number', REGISTERS.ares, getFileNumber);

export const euTraders = oneByOne<ViesResult>('vies', REGISTERS.vies, checkVatNumber);

export const vatEntries: Source<VatEntry> = {
  name: 'vat',
  batchSize: VAT_REGISTER_BATCH,
  async ask(asker, dics) {
    const answer = await politely(asker, REGISTERS.vat, register => getVatEntries(register, dics));
    return new Map(answer.outcome === 'found' ? answer.value.map(entry => [entry.dic, entry]) : []);
  },
};
