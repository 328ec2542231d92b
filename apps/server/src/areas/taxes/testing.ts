import type { BodyInput, QueryInput } from '@haler/contract';
import { expenseRoutes } from '@haler/contract/expenses';
import { taxRoutes } from '@haler/contract/taxes';
import { todoRoutes } from '@haler/contract/todos';
import { descendants, readXml } from '@haler/formats/xml';
import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { downloadForm } from './download';

type Profile = Partial<BodyInput<typeof taxRoutes.saveProfile>['profile']>;
type Form = QueryInput<typeof taxRoutes.form>['form'];

export const PERSON = {
  firstName: 'Jan',
  lastName: 'Vzorový',
  birthNumber: '800101/0006',
  birthDate: '1980-01-01',
  activityCode: '621000',
  socialOffice: '122',
  socialSymbol: '12345678',
  healthInsurer: '211' as const,
};
export const GERMAN = {
  name: 'Kunde GmbH',
  dic: 'DE123456788',
  address: { street: 'Weg 1', city: 'Berlin', postalCode: '10115', country: 'DE' },
};
export const kc = (crowns: number) => Math.round(crowns * 100);
export const work = (crowns: number, vatRate = 21) => [
  { text: 'Work', unitPrice: kc(crowns), vatRate },
];
export const dated = (day: string) => ({ issueDate: day, taxableDate: day });

export const PAYER = { vatPayer: true, dic: 'CZ8001010006', taxRegime: 'standard' };
export const taxedAt = (base: number, fields = {}) => ({
  supplierDic: 'CZ00000019',
  number: `FV-${base}`,
  vatRows: [{ rate: 21, base: kc(base), vat: kc(base * 0.21) }],
  ...fields,
});
export const EU_SERVICE = {
  vatTreatment: 'euService',
  supplierCountry: 'IE',
  supplierDic: 'IE1234567T',
  number: 'INV-1',
};

/** A server for one test file, and shorthands for a new business and its returns. */
export async function startTaxTests() {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(() => server.travel('2027-01-06'));

  async function business(
    company: Parameters<typeof server.owner>[0],
    year: number,
    profile?: Profile,
    customer = {},
  ) {
    const owner = await server.owner({ plan: 'pro', taxOffice: '451', ...company });
    const saveProfile = (year: number, fields: Profile = {}) =>
      owner.call(taxRoutes.saveProfile, {
        body: {
          year,
          version: null,
          profile: { ...PERSON, regime: 'standard', ...profile, ...fields },
        },
      });
    await saveProfile(year);
    const form = (form: Form, period: string) =>
      owner.call(taxRoutes.form, { query: { form, period } });
    return {
      owner,
      form,
      saveProfile,
      books: await openBooks(owner, customer),
      year: (year: number) => owner.call(taxRoutes.year, { query: { year } }),
      spend: (date: string, crowns: number, fields?: object) =>
        owner.call(expenseRoutes.create, {
          body: {
            supplierName: 'Dodavatel',
            category: 'services',
            date,
            paidDate: date,
            totalGross: kc(crowns),
            ...fields,
          },
        }),
      async figures(name: Form, period: string) {
        const { lines, balance } = await form(name, period);
        const entries = lines.map(({ key, amount, vat }) => [
          key,
          vat === null ? amount / 100 : [amount / 100, vat / 100],
        ]);
        return {
          ...Object.fromEntries(entries),
          ...(balance !== null && { balance: balance / 100 }),
        };
      },
      async xml(form: Form, period: string) {
        const root = readXml(
          (await downloadForm(await owner.scope(), { form, period }, 'xml')).bytes,
        );
        return (name: string) =>
          descendants(root, name).map(one => ({
            ...one.attributes,
            ...(one.text && { text: one.text }),
          }));
      },
      todos: async () =>
        (await owner.call(todoRoutes.list)).items.filter(one => one.icon === 'tax'),
    };
  }

  return { server, business };
}
