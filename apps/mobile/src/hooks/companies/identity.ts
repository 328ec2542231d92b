import { companyFields, type Company } from '@haler/contract/companies';
import type { RegisterSubject } from '@haler/contract/register';
import { object, type InferType } from 'yup';
import { rules } from '..';
import { addressRules, addressValues, orNull } from '../register/party-rules';
import { addressPrefill } from '../register/usePrefill';

const { shape } = companyFields;

/** Who the company is: the part that set-up and settings share. */
export const identityRules = object({
  name: rules.text(shape.name),
  ico: rules.text(shape.ico),
  dic: rules.optionalText(shape.dic),
  ownDic: rules.optionalText(shape.ownDic),
  address: addressRules.shape({ city: rules.text(shape.address.shape.city) }),
  registerNote: rules.optionalText(shape.registerNote),
  legalForm: rules.optionalText(),
  taxOffice: rules.optionalText(),
});
export type Identity = InferType<typeof identityRules>;

export const identityValues = (company: Pick<Company, 'address'> & Partial<Company>): Identity => ({
  name: company.name ?? '',
  ico: company.ico ?? '',
  dic: company.dic ?? '',
  ownDic: company.ownDic ?? '',
  address: addressValues(company.address),
  registerNote: company.registerNote ?? '',
  legalForm: company.legalForm ?? '',
  taxOffice: company.taxOffice ?? '',
});

export const identityBody = (values: Identity) => ({
  name: values.name,
  ico: values.ico,
  dic: orNull(values.dic),
  ownDic: orNull(values.ownDic),
  address: { ...values.address, district: orNull(values.address.district) },
  registerNote: orNull(values.registerNote),
  legalForm: orNull(values.legalForm),
  taxOffice: orNull(values.taxOffice),
});

// A non-payer keeps their DIČ for income tax; their invoices do not print it.
export const identityPrefill = (subject: RegisterSubject) => ({
  name: subject.name,
  ico: subject.ico ?? '',
  dic: subject.dic ?? subject.ownDic ?? '',
  ownDic: (subject.dic && subject.ownDic) ?? '',
  registerNote: subject.registerNote ?? '',
  legalForm: subject.legalForm ?? '',
  taxOffice: subject.taxOffice ?? '',
  ...addressPrefill(subject),
});
