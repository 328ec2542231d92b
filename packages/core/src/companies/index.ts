export * from './accounts';
export * from './tax-offices';
export * from './vat-status';

/** `flat` is the flat-rate tax; `standard` a person who files a return; `company` a legal person. */
export const TAX_REGIMES = ['flat', 'standard', 'company'] as const;
export type TaxRegime = (typeof TAX_REGIMES)[number];
