import { expect, test } from 'vitest';
import { readViesAnswer } from './answers';

const read = (body: object, vatNumber = 'DE999999995') =>
  readViesAnswer({ status: 200, body: JSON.stringify(body) }, vatNumber);

test('an error is never "not valid", whatever stands beside it', () => {
  expect(read({ errorWrappers: [{ error: 'MS_UNAVAILABLE' }] })).toEqual({
    outcome: 'unknown',
    reason: 'MS_UNAVAILABLE',
  });
  expect(read({ valid: false, userError: 'IP_BLOCKED' }).outcome).toBe('unknown');
  expect(read({ actionSucceed: false }).outcome).toBe('unknown');
});

test('a number that its state cannot have issued is not valid', () => {
  expect(read({ errorWrappers: [{ error: 'INVALID_INPUT' }] })).toMatchObject({
    value: { valid: false },
  });
});

test('hidden details are empty, and the consultation number is kept', () => {
  expect(
    read({ valid: true, name: '---', address: '---', requestIdentifier: 'WAPI1' }),
  ).toMatchObject({
    value: {
      name: '',
      address: { street: '', city: '', country: 'DE' },
      consultationNumber: 'WAPI1',
    },
  });
});

test.each([
  [
    'PL9999999999',
    'PROSTA 1\n00-838 WARSZAWA',
    { street: 'PROSTA 1', postalCode: '00-838', city: 'WARSZAWA' },
  ],
  [
    'NL999999999B01',
    '\nDAM 00001\n1012JS AMSTERDAM\n',
    { street: 'DAM 00001', postalCode: '1012JS', city: 'AMSTERDAM' },
  ],
  [
    'FR99999999999',
    '1200 RUE HAUTE\n75001 PARIS',
    { street: '1200 RUE HAUTE', postalCode: '75001', city: 'PARIS' },
  ],
  [
    'IE9999999A',
    '4 QUAY ST, DOCKS, DUBLIN 2',
    { street: '4 QUAY ST', district: 'DOCKS', city: 'DUBLIN 2' },
  ],
  ['EL999999990', 'ΕΡΜΟΥ 1\n10563 ΑΘΗΝΑ', { city: 'ΑΘΗΝΑ', country: 'GR' }],
])('splits the address of %s', (vatNumber, address, expected) => {
  expect(read({ valid: true, name: 'A', address }, vatNumber)).toMatchObject({
    value: { address: expected },
  });
});
