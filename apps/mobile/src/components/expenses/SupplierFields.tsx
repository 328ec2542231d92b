import { registerRoutes, warningText } from '@haler/contract/register';
import { normalizeIco } from '@haler/core';
import Search from 'lucide-react-native/icons/search';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast, useApiAction, useLanguage } from '../../hooks';
import { Card, IconButton, TextField } from '../common';
import { ExpenseNotices } from './ExpenseNotices';
import { EDITED, type FieldProps } from './field-props';

export function SupplierFields({ form, doubts }: Omit<FieldProps, 'values'>) {
  const { t } = useTranslation(['expenses', 'terms']);
  const language = useLanguage();
  const { control, setValue } = form;
  const ico = normalizeIco(useWatch({ control, name: 'supplierIco' }));
  const lookup = useApiAction(registerRoutes.lookup, { refresh: false });
  const card = lookup.data?.subject?.ico === ico ? lookup.data : undefined;

  function fillFromRegister(number: string) {
    lookup.mutate(
      { body: { number } },
      {
        onSuccess({ subject, outcome }) {
          if (!subject)
            return toast.error(t(outcome === 'unknown' ? 'registerSilent' : 'notInRegister'));
          setValue('supplierName', subject.name, EDITED);
          setValue('supplierDic', subject.dic ?? '', EDITED);
        },
      },
    );
  }

  return (
    <Card title={t('supplier')}>
      <TextField
        control={control}
        name="supplierName"
        label={t('supplierName')}
        doubtful={doubts('supplierName')}
      />
      <TextField
        control={control}
        name="supplierIco"
        label={t('terms:ico.title')}
        term="ico"
        kind="digits"
        doubtful={doubts('supplierIco')}
        suffix={
          ico && (
            <IconButton
              icon={Search}
              label={t('fromRegister')}
              busy={lookup.isPending}
              onPress={() => fillFromRegister(ico)}
            />
          )
        }
      />
      <ExpenseNotices
        supplierWarnings={card?.warnings.map(warning => warningText(warning, language).title)}
      />
      <TextField
        control={control}
        name="supplierDic"
        label={t('terms:dic.title')}
        term="dic"
        kind="code"
        doubtful={doubts('supplierDic')}
      />
      <TextField
        control={control}
        name="number"
        label={t('number')}
        kind="code"
        doubtful={doubts('number')}
      />
    </Card>
  );
}
