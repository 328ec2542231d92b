import { signedSaleXml } from '@haler/formats/state-forms';
import { expect, test } from 'vitest';
import { createCertificate } from '../certificates';
import { readSaleAnswer } from './client';

test('times are Prague’s, in winter and in summer', async () => {
  const { privateKey: key, certificate: cert } = await createCertificate('till', new Date());
  const soldAt = new Date('2027-01-31T23:30:00.500Z');
  const sale = {
    taxpayerId: 'CZ00000019',
    unitId: '11',
    tillId: '1',
    serial: 1,
    amount: 100,
    soldAt,
  };
  const sentAt = new Date('2027-06-09T03:25:28Z');
  const xml = signedSaleXml({ sale, sentAt, isFirst: true }, { key, cert });
  expect(xml).toContain('dat_trzby="2027-02-01T00:30:00+01:00"');
  expect(xml).toContain('dat_odesl="2027-06-09T05:25:28+02:00"');
});

test.each([
  ['<Chyba kod="0"/>', 'trialPassed'],
  ['<Chyba kod="-1"/>', 'unanswered'],
  ['<Chyba kod="-7"/>', 'unanswered'],
  ['<Chyba kod="4"/>', 'refused'],
  ['<Fault/>', 'unanswered'],
])('%s is %s', (answer, outcome) =>
  expect(readSaleAnswer(`<Odpoved>${answer}</Odpoved>`).outcome).toBe(outcome),
);
