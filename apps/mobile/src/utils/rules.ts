import { issueCode } from '@haler/contract';
import { DECIMAL_PATTERN } from '@haler/core';
import * as yup from 'yup';
import type { ZodType } from 'zod';

// A rule's message is an error code of the contract, which the fields word in the user's language.
yup.setLocale({
  mixed: {
    default: 'invalid_value',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'invalid_value',
    notType: 'invalid_value',
  },
  string: { max: 'too_long', min: 'too_small', email: 'invalid_email', matches: 'invalid_value' },
  number: {
    min: 'too_small',
    moreThan: 'too_small',
    positive: 'too_small',
    max: 'too_large',
    lessThan: 'too_large',
    integer: 'invalid_number',
  },
  array: { min: 'required', max: 'too_large' },
});

/** A yup test that applies the contract's own rule, so that form and server cannot disagree. */
export const asInContract = (rule?: ZodType): yup.TestConfig<unknown> => ({
  name: 'contract',
  test(value, context) {
    const issue =
      value == null || value === '' ? undefined : rule?.safeParse(value).error?.issues[0];
    return issue ? context.createError({ message: issueCode(issue) }) : true;
  },
});

const optionalText = (rule?: ZodType) => yup.string().trim().defined().test(asInContract(rule));
const optionalMoney = () => yup.number().typeError('invalid_amount').nullable().defined();
const optionalDecimal = () =>
  optionalText().matches(DECIMAL_PATTERN, { message: 'invalid_number', excludeEmptyString: true });

/** Rules for the kit's fields. An empty text, date or decimal is ''; an empty amount is null. */
export const rules = {
  text: (rule?: ZodType) => optionalText(rule).required(),
  optionalText,
  money: () => optionalMoney().required(),
  optionalMoney,
  decimal: () => optionalDecimal().required(),
  optionalDecimal,
  oneOf: <const Value extends string>(values: readonly Value[]) =>
    yup.string<Value>().required().oneOf(values),
  flag: () => yup.boolean().defined(),
};
