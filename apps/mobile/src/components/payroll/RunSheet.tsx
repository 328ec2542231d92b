import { payrollRoutes, wage, type Employee } from '@haler/contract/payroll';
import { addMonths, monthOf, type Month } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import {
  asInContract,
  go,
  rules,
  useApiAction,
  useAppForm,
  useFormat,
  useToday,
} from '../../hooks';
import { FormSheet, MoneyField, SelectField, Sheet, Text } from '../common';

const schema = object({
  month: rules.text(),
  bonuses: array(rules.optionalMoney().test(asInContract(wage))).required(),
});

const isEmployed = ({ startDate, endDate }: Employee, month: Month) =>
  monthOf(startDate) <= month && monthOf(endDate ?? month) >= month;

interface Props {
  employees: Employee[];
  /** The month of the latest run. */
  latest?: Month;
  onClose: () => void;
}

export function RunSheet({ employees, latest, onClose }: Props) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const today = useToday();
  const months = Array.from({ length: 13 }, (_, back) => monthOf(addMonths(today, -back))).filter(
    month => month > (latest ?? '') && employees.some(one => isEmployed(one, month)),
  );
  const form = useAppForm(schema, {
    month: (latest ? months.at(-1) : (months[1] ?? months[0])) ?? '',
    bonuses: employees.map(() => null),
  });
  const month = form.watch('month');
  const run = useApiAction(payrollRoutes.run);
  const submit = form.handleSubmit(values => {
    const bonuses = employees
      .filter(one => isEmployed(one, month))
      .map(one => ({ employeeId: one.id, amount: values.bonuses[employees.indexOf(one)] ?? 0 }));
    run.mutate(
      { body: { month, bonuses } },
      {
        onSuccess({ id }) {
          onClose();
          void go.to('PayrollRun', { id });
        },
      },
    );
  });
  if (months.length === 0)
    return (
      <Sheet visible title={t('run')} onClose={onClose}>
        <Text>{t('noMonth')}</Text>
      </Sheet>
    );
  return (
    <FormSheet
      title={t('run')}
      form={form}
      action={t('workOut')}
      busy={run.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="month"
        label={t('month')}
        hint={t('wholeMonth')}
        options={months.map(value => ({ value, label: format.monthTitle(value) }))}
      />
      {employees.map(
        (one, at) =>
          isEmployed(one, month) && (
            <MoneyField
              key={one.id}
              control={form.control}
              name={`bonuses.${at}`}
              currency="CZK"
              label={t('bonusFor', { name: one.name })}
            />
          ),
      )}
    </FormSheet>
  );
}
