import { customerRoutes } from '@haler/contract/customers';
import { registerRoutes } from '@haler/contract/register';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  MADE_UP,
  MADE_UP_ABROAD,
  detailsOf,
  madeUpCompany,
  madeUpIco,
} from '../../outside/registers/made-up-subjects';
import { TEST_ADDRESS, TEST_IBAN, type TestUser } from '../../testing';
import { openBooks } from '../../testing/books';
import { supplierWarnings } from '.';
import { doctor } from './doctor';
import { USER_QUOTAS } from './manners';
import { startRegisterTests } from './testing';

const { server, platform, ares, vat, vies, later } = await startRegisterTests();

let user: TestUser;
beforeEach(async () => {
  user = await server.owner();
});

const search = (query: string) => user.call(registerRoutes.search, { body: { query } });
const lookUp = (number: string) => user.call(registerRoutes.lookup, { body: { number } });
const save = (number: string) => user.call(registerRoutes.saveCustomer, { body: { number } });
const codes = (warnings: { code: string }[]) => warnings.map(warning => warning.code);

function publish(subject: ReturnType<typeof madeUpCompany>) {
  for (const register of [ares, vat]) register.system.subjects.set(subject.ico, subject);
  return subject;
}

describe('the search', () => {
  const { nordCorp, nordicTrade, cafe, payingFreelancer } = MADE_UP;
  test.each([
    [nordCorp.ico.replace(/(...)(..)/, '$1 $2 '), [nordCorp.name]],
    [`CZ${nordCorp.ico}`, [nordCorp.name]],
    [payingFreelancer.dic!, [payingFreelancer.name]],
    ['nord', [nordCorp.name, nordicTrade.name]],
    ['nord, Brno', [nordicTrade.name]],
    ['nord brno', [nordicTrade.name]],
    ['kavarna u zdar', [cafe.name]],
    ['GR 999999990', [MADE_UP_ABROAD.greek.name]],
  ])('finds %s', async (query, names) => {
    expect((await search(query)).hits.map(hit => hit.name)).toEqual(names);
  });

  test.each([
    ['stavby', 'tooMany'],
    ['Nikdo Takový', 'notFound'],
    [madeUpIco(999), 'notFound'],
    ['DE111111111', 'notFound'],
    ['CZ699009801', 'personalNumber'],
    ['no', 'tooShort'],
  ])('says why %s has no hits', async (query, outcome) => {
    expect(await search(query)).toMatchObject({ outcome, hits: [] });
  });

  test('brings whole subjects, so choosing a hit needs no second call', async () => {
    await lookUp((await search('Nord Corp')).hits[0].number);
    expect(ares.calls).toHaveLength(1);
  });
});

describe('the lookup', () => {
  test('gives all that a form needs', async () => {
    expect((await lookUp(MADE_UP.agency.ico)).subject).toMatchObject({
      name: 'Lípa Digital s.r.o.',
      address: { street: 'Lipová 14', postalCode: '602 00', city: 'Brno' },
      dic: `CZ${MADE_UP.agency.ico}`,
      vatStatus: 'payer',
      legalForm: '112',
      registerNote:
        'Zapsáno v obchodním rejstříku vedeném Krajským soudem v Brně, oddíl C, vložka 98014.',
      taxOffice: '461',
      publishedAccounts: MADE_UP.agency.accounts,
    });
    expect(vat.calls[0].body).toContain(`<dic>${MADE_UP.agency.ico}</dic>`);
  });

  // prettier-ignore
  test.each([
    ['an ended registration leaves no VAT number', MADE_UP.inLiquidation, { dic: null, vatStatus: 'nonPayer' }],
    ['a group member has the group’s', MADE_UP.groupMember, { dic: 'CZ699009801', ownDic: MADE_UP.groupMember.dic, vatGroup: true }],
    ['an identified person is no payer', MADE_UP.cafe, { vatStatus: 'identified', fileNumber: 'C 98005/KSOS' }],
    ['the VAT register overrules ARES', MADE_UP.staleInAres, { dic: MADE_UP.staleInAres.dic, vatStatus: 'payer' }],
    ['a sole trader needs no file mark', MADE_UP.freelancer, { dic: null, warnings: [], taxOffice: '451', registerNote: 'Fyzická osoba zapsaná v živnostenském rejstříku.' }],
    ['a person’s DIČ is not their IČO', MADE_UP.payingFreelancer, { dic: 'CZ8013139992' }],
  ])('%s', async (_, { ico }, expected) => {
    expect((await lookUp(ico)).subject).toMatchObject(expected);
  });

  test('tries an IČO that fails its check digit, and doubts it only if ARES does not know it', async () => {
    const odd = publish({ ...madeUpCompany(500, 'Starý podnik'), ico: '00970001' });
    expect(await lookUp('970001')).toMatchObject({ subject: { name: odd.name }, warnings: [] });
    expect(codes((await lookUp('970002')).warnings)).toEqual(['notInRegister', 'icoCheckDigit']);
  });

  test('sends a Slovak customer to VIES, even when their IČO is also a Czech one', async () => {
    const body = {
      name: 'Tatra',
      ico: MADE_UP.ended.ico,
      dic: MADE_UP_ABROAD.slovak.vatNumber,
      address: { ...TEST_ADDRESS, country: 'SK' },
    };
    const { id } = await user.call(customerRoutes.create, { body });
    expect(
      await user.call(registerRoutes.customerCard, { params: { customerId: id } }),
    ).toMatchObject({ subject: { vatStatus: 'payer' }, warnings: [], change: null });
    expect([ares.calls.length, vat.calls.length]).toEqual([0, 0]);
  });

  test('saves a customer once, however many taps race', async () => {
    const saved = await Promise.all(
      [MADE_UP.nordCorp.ico, `CZ${MADE_UP.nordCorp.ico}`, MADE_UP.nordCorp.ico].map(save),
    );
    expect(new Set(saved.map(one => one.id)).size).toBe(1);
    expect(saved[0]).toMatchObject(detailsOf(MADE_UP.nordCorp));
    const refusal = (number: string) =>
      user.refusal(registerRoutes.saveCustomer, { body: { number } });
    expect((await refusal(MADE_UP_ABROAD.german.vatNumber)).code).toBe('register_hides_name');
    expect((await refusal(madeUpIco(999))).code).toBe('register_not_found');
  });
});

describe('warnings', () => {
  test.each([
    ['inLiquidation', MADE_UP.inLiquidation],
    ['ended', MADE_UP.ended],
    ['insolvencyRecord', MADE_UP.insolvent],
    ['unreliablePayer', MADE_UP.unreliable],
  ])('%s is on the card and on the draft, and blocks nothing', async (code, subject) => {
    const books = await openBooks(user, detailsOf(subject));
    const draft = await books.draft();
    expect(draft.review).toMatchObject({
      canIssue: true,
      problems: expect.arrayContaining([expect.objectContaining({ code: `register.${code}` })]),
    });
    expect(
      codes(
        (
          await user.call(registerRoutes.customerCard, {
            params: { customerId: books.customer.id },
          })
        ).warnings,
      ),
    ).toEqual([code]);
  });

  test('a payer is told of a supplier who is unreliable, or whose account is not published', async () => {
    const payer = await (await server.owner({ vatPayer: true })).scope();
    const { ico } = MADE_UP.unreliable;
    expect(codes(await supplierWarnings(payer, { ico, iban: '1000000005/0100' }))).toEqual([
      'unreliablePayer',
    ]);
    expect(codes(await supplierWarnings(payer, { ico, iban: TEST_IBAN }))).toEqual([
      'unreliablePayer',
      'accountNotPublished',
    ]);
    expect(
      codes(await supplierWarnings(payer, { dic: MADE_UP.payingFreelancer.dic, iban: TEST_IBAN })),
    ).toEqual(['accountNotPublished']);
  });
});

describe('an outage', () => {
  test.each(['down', 'maintenance', 'limited', 'malformed'] as const)(
    '%s is unknown, and is not remembered',
    async fault => {
      ares.fault = vies.fault = fault;
      const outcomes = [
        await lookUp(MADE_UP.studio.ico),
        await search('studio'),
        await lookUp(MADE_UP_ABROAD.slovak.vatNumber),
      ];
      expect(outcomes.map(one => one.outcome)).toEqual(['unknown', 'unknown', 'unknown']);
      ares.fault = null;
      expect((await lookUp(MADE_UP.studio.ico)).outcome).toBe('found');
    },
  );

  test('of the VAT register leaves the status unknown, and the rest filled in', async () => {
    vat.system.statusCode = 2;
    expect((await lookUp(MADE_UP.nordCorp.ico)).subject).toMatchObject({
      name: 'Nord Corp s.r.o.',
      vatStatus: null,
      publishedAccounts: null,
    });
  });

  test('shows the older answer with its date', async () => {
    const { checkedAt } = await lookUp(MADE_UP.unreliable.ico);
    await later(3);
    ares.fault = vat.fault = 'down';
    expect(await lookUp(MADE_UP.unreliable.ico)).toMatchObject({
      outcome: 'found',
      stale: true,
      checkedAt,
      warnings: [{ code: 'unreliablePayer' }],
    });
  });

  test('holds up no invoice, and is not called at every edit of its draft', async () => {
    ares.fault = 'down';
    const books = await openBooks(user, detailsOf(MADE_UP.nordCorp));
    await books.draft();
    expect((await books.issued()).number).not.toBeNull();
    expect([1, server.processes]).toContain(ares.calls.length);
  });

  test('is logged without the question', async () => {
    const warn = vi.spyOn(platform.log, 'warn');
    vat.fault = 'down';
    for (let i = 0; i < server.processes; i++) await search('CZ8013139992');
    expect(warn.mock.calls).toEqual([
      [{ register: 'VAT register', reason: 'no connection' }, 'a register gave no answer'],
    ]);
    warn.mockRestore();
  });

  test('is what the doctor reports', async () => {
    const lines: string[] = [];
    vies.system.error = 'IP_BLOCKED';
    await expect(
      doctor.run({ platform, args: [], print: line => lines.push(line) }),
    ).rejects.toThrow('1 of 4');
    expect(lines.filter(line => line.includes('NO ANSWER'))).toEqual([
      expect.stringMatching(/^VIES .*IP_BLOCKED/),
    ]);
  });
});

describe('good manners', () => {
  test('100 identical lookups at once make one call a process, and the answer lasts a day', async () => {
    ares.delayMs = 50;
    const cards = await Promise.all(
      Array.from({ length: 100 }, () => lookUp(MADE_UP.nordCorp.ico)),
    );
    expect(cards.filter(card => card.subject?.vatStatus === 'payer')).toHaveLength(100);
    for (const { calls } of [ares, vat])
      expect([1, server.processes]).toContain(calls.splice(0).length);
    await lookUp(MADE_UP.nordCorp.ico);
    expect([ares.calls, vat.calls]).toEqual([[], []]);
    await later(2);
    await lookUp(MADE_UP.nordCorp.ico);
    expect(ares.calls).toHaveLength(1);
  });

  const useUp = async (key: string, [max, seconds]: [number, number]) => {
    for (let used = 0; used < max; used++)
      await platform.limits.take({ key: `register:${key}:${seconds}`, max, seconds });
  };

  test('one user’s limit stops their calls and nobody else’s', async () => {
    await useUp(user.user.id, USER_QUOTAS[0]);
    expect((await lookUp(MADE_UP.studio.ico)).outcome).toBe('unknown');
    expect(ares.calls).toEqual([]);
    user = await server.user();
    expect((await lookUp(MADE_UP.studio.ico)).outcome).toBe('found');
  });

  test('the operator’s limit stops everyone’s', async () => {
    await useUp('ARES', [250, 60]);
    expect((await lookUp(MADE_UP.studio.ico)).outcome).toBe('unknown');
    expect(ares.calls).toEqual([]);
  });
});
