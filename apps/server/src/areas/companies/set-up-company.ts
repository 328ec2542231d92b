import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_DUE_DAYS,
  type Company,
  type NewCompany,
} from '@haler/contract/companies';
import { VAT_BEGINNING } from '@haler/core/companies';
import { createCompany, emit, type Platform, type User } from '../../platform';
import { companyCreated } from './events';
import { getCompany } from './get-company';
import { requireVatDetails } from './require-vat-details';
import { companyAccounts, companyProfiles } from './tables';

export async function setUpCompany(
  platform: Platform,
  owner: User,
  input: NewCompany,
): Promise<Company> {
  const { id, name, vatPayer, vatStatus, vatFrom, iban, ...profile } = input;
  const status = vatStatus ?? (vatPayer ? 'payer' : 'nonPayer');
  const vatHistory = status === 'nonPayer' ? [] : [{ from: vatFrom ?? VAT_BEGINNING, status }];
  requireVatDetails(vatHistory, profile.dic, platform.clock.today());

  const scope = await createCompany(platform, owner, { id, name }, created =>
    created.transact(async tx => {
      const { companyId } = created;
      await tx.insert(companyProfiles).values({
        ...profile,
        companyId,
        vatHistory,
        taxRegime: profile.taxRegime ?? 'standard',
        invoiceLanguage: profile.invoiceLanguage ?? 'bilingual',
        dueDays: profile.dueDays ?? DEFAULT_DUE_DAYS,
        accentColor: profile.accentColor ?? DEFAULT_ACCENT_COLOR,
        email: profile.email === undefined ? owner.email : profile.email,
      });
      if (iban)
        await tx
          .insert(companyAccounts)
          .values({ companyId, iban, currency: 'CZK', isDefault: true });
      await emit(created, companyCreated, await getCompany(created));
    }),
  );
  return getCompany(scope);
}
