import { taxRoutes } from '@haler/contract/taxes';
import { TAX_REGIMES } from '@haler/core/companies';
import { FLAT_BANDS, type FlatBand } from '@haler/core/taxes';
import { number, object, type InferType } from 'yup';
import { call, rules } from '..';

export const regimeRules = object({
  taxRegime: rules.oneOf(TAX_REGIMES),
  band: number<FlatBand>()
    .oneOf(FLAT_BANDS)
    .nullable()
    .defined()
    .when('taxRegime', { is: 'flat', then: rule => rule.required() }),
});

/** The band lives in the year's tax profile. Once saved, that profile holds the year's regime too. */
export async function saveRegime(
  companyId: string,
  year: number,
  { taxRegime: regime, band }: InferType<typeof regimeRules>,
) {
  const params = { companyId };
  const { profile, version } = await call(taxRoutes.profile, { params, query: { year } });
  if (regime !== 'flat' && version === null) return;
  const eetOff = profile.eetOff && regime === 'flat' && band === 1;
  await call(taxRoutes.saveProfile, {
    params,
    body: { year, version, profile: { ...profile, regime, band: band ?? profile.band, eetOff } },
  });
}
