import { address } from '@haler/contract';
import { dueDays } from '@haler/contract/companies';
import type { Address } from '@haler/core';
import { object } from 'yup';
import { rules } from '..';

const { street, district, postalCode, city, country } = address.shape;

export const addressRules = object({
  street: rules.optionalText(street),
  district: rules.optionalText(district),
  postalCode: rules.optionalText(postalCode),
  city: rules.optionalText(city),
  country: rules.text(country),
});

export const addressValues = (saved: Address) => ({ ...saved, district: saved.district ?? '' });

export const dueDaysRule = () =>
  rules
    .optionalText()
    .matches(/^\d*$/, 'invalid_number')
    .test(
      'most',
      'too_large',
      typed => !/^\d+$/.test(typed) || dueDays.safeParse(Number(typed)).success,
    );

/** A form's empty text is the API's null. */
export const orNull = <Text extends string>(text: Text) =>
  text === '' ? null : (text as Exclude<Text, ''>);
