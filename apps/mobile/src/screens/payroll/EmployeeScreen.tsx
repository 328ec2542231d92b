import { employeeFields, payrollRoutes, type Employee } from '@haler/contract/payroll';
import { ibanToCzechAccount, startOfMonth } from '@haler/core';
import { DISABILITIES, INSURER_CODES, insurerLabel } from '@haler/core/payroll';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';
import {
  Button,
  Card,
  DateField,
  Gone,
  MoneyField,
  QueryView,
  Screen,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/common';
import {
  asInContract,
  confirm,
  go,
  newId,
  rules,
  useApiAction,
  useApiQuery,
  useAppForm,
  useDiscardGuard,
  useParams,
  useToday,
} from '../../hooks';

const { shape } = employeeFields;
const schema = object({
  name: rules.text(shape.name),
  account: rules.optionalText(shape.account),
  salary: rules.money().test(asInContract(shape.salary)),
  insurer: rules.oneOf(INSURER_CODES),
  declaration: rules.flag(),
  children: number().required(),
  disability: rules.oneOf(DISABILITIES),
  ztpCard: rules.flag(),
  noHealthMinimum: rules.flag(),
  startDate: rules.text(),
  endDate: rules.optionalText(),
});
const CHILDREN = Array.from({ length: 10 }, (_, value) => ({ value, label: String(value) }));

function EmployeeForm({ employee }: { employee?: Employee }) {
  const { t } = useTranslation(['payroll', 'common']);
  const [{ employeeId, version }] = useState({
    employeeId: employee?.id ?? newId(),
    version: employee?.version,
  });
  const params = { employeeId };
  const form = useAppForm(schema, {
    name: '',
    salary: null,
    insurer: '111',
    declaration: false,
    children: 0,
    disability: 'none',
    ztpCard: false,
    noHealthMinimum: false,
    startDate: startOfMonth(useToday()),
    ...employee,
    account: employee?.account ? (ibanToCzechAccount(employee.account) ?? employee.account) : '',
    endDate: employee?.endDate ?? '',
  });
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const done = { onSuccess: () => leave(go.back) };
  const save = useApiAction(payrollRoutes.saveEmployee, { form, success: t('common:saved') });
  const remove = useApiAction(payrollRoutes.removeEmployee);
  const submit = form.handleSubmit(values =>
    save.mutate(
      {
        body: {
          ...values,
          id: employeeId,
          version,
          account: values.account || null,
          endDate: values.endDate || null,
        },
      },
      done,
    ),
  );
  const askToRemove = async () =>
    (await confirm({
      title: t('remove'),
      message: t('removeHint'),
      action: t('common:delete'),
      destructive: true,
    })) && remove.mutate({ params }, done);
  return (
    <Screen
      title={t('employee')}
      footer={<Button grow label={t('common:save')} busy={save.isPending} onPress={submit} />}
    >
      <Card>
        <TextField control={control} name="name" label={t('name')} />
        <MoneyField
          control={control}
          name="salary"
          currency="CZK"
          label={t('salary')}
          hint={t('salaryHint')}
        />
        <TextField control={control} name="account" kind="code" label={t('account')} />
        <DateField control={control} name="startDate" label={t('startDate')} />
        <DateField
          control={control}
          name="endDate"
          label={t('endDate')}
          hint={t('endDateHint')}
          optional
        />
      </Card>
      <Card>
        <SelectField
          control={control}
          name="insurer"
          label={t('insurer')}
          options={INSURER_CODES.map(value => ({ value, label: insurerLabel(value) }))}
        />
        <SwitchField
          control={control}
          name="noHealthMinimum"
          label={t('noHealthMinimum')}
          hint={t('noHealthMinimumHint')}
        />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="declaration"
          label={t('declaration')}
          hint={t('declarationHint')}
        />
        {form.watch('declaration') && (
          <>
            <SelectField
              control={control}
              name="children"
              label={t('children')}
              hint={t('childrenHint')}
              options={CHILDREN}
            />
            <SelectField
              control={control}
              name="disability"
              label={t('disability')}
              options={DISABILITIES.map(value => ({ value, label: t(`disabilities.${value}`) }))}
            />
            <SwitchField control={control} name="ztpCard" label={t('ztpCard')} />
          </>
        )}
      </Card>
      {employee && <Button variant="dangerTinted" label={t('remove')} onPress={askToRemove} />}
    </Screen>
  );
}

export default function EmployeeScreen() {
  const { t } = useTranslation('payroll');
  const { id } = useParams<'Employee'>();
  const payroll = useApiQuery(payrollRoutes.overview);
  const employee = payroll.data?.employees.find(one => one.id === id);
  if (!payroll.data || (id && !employee))
    return (
      <Screen title={t('employee')}>
        <QueryView query={payroll}>{() => <Gone />}</QueryView>
      </Screen>
    );
  return <EmployeeForm employee={employee} />;
}
