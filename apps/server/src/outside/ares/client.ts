import type { NameQuery } from '@haler/core/register';
import { defineOutside, type Endpoint } from '../../platform';
import { JSON_HEADERS, exchange } from '../registers/exchange';
import { readFileNumberAnswer, readSearchAnswer, readSubjectAnswer } from './answers';
import { AresStandIn } from './stand-in';

export const ARES = defineOutside({
  name: 'ARES',
  setting: 'ARES_URL',
  defaultUrl: 'https://ares.gov.cz/ekonomicke-subjekty-v-be/rest',
  standIn: () => new AresStandIn(),
});

export const ARES_BATCH = 100;
const LISTED_MATCHES = 20;

const search = (ares: Endpoint, filter: object) =>
  exchange(
    ares,
    [
      '/ekonomicke-subjekty/vyhledat',
      { method: 'POST', headers: JSON_HEADERS, body: JSON.stringify({ start: 0, ...filter }) },
    ],
    readSearchAnswer,
  );

export const getSubject = (ares: Endpoint, ico: string) =>
  exchange(ares, [`/ekonomicke-subjekty/${ico}`, { headers: JSON_HEADERS }], readSubjectAnswer);

/** ARES leaves out those that it does not know. */
export const getSubjects = (ares: Endpoint, icos: readonly string[]) =>
  search(ares, { ico: icos, pocet: icos.length });

export const searchByName = (ares: Endpoint, { name, town }: NameQuery) =>
  search(ares, {
    obchodniJmeno: name,
    sidlo: town && { textovaAdresa: town },
    pocet: LISTED_MATCHES,
  });

export const getFileNumber = (ares: Endpoint, ico: string) =>
  exchange(
    ares,
    [`/ekonomicke-subjekty-vr/${ico}`, { headers: JSON_HEADERS }],
    readFileNumberAnswer,
  );
