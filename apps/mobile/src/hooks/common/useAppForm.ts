import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ObjectSchema } from 'yup';
import { warnBeforeClosing } from '../../services/device/page';
import { confirm } from '../../utils/feedback';

/** A form that is checked on saving, and from then on while it is corrected. Amounts may start as null. */
export function useAppForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: NoInfer<{ [Name in keyof Values]?: Values[Name] | null }>,
) {
  return useForm<Values>({
    resolver: yupResolver(schema) as unknown as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}

/** Asks before typed work is left behind. After saving, go on with `leave(() => go.back())`. */
export function useDiscardGuard(dirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaving = useRef(false);
  useEffect(() => {
    if (!dirty) return;
    const stopWarning = warnBeforeClosing();
    const stopAsking = navigation.addListener('beforeRemove', event => {
      if (leaving.current) return;
      event.preventDefault();
      void confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        action: t('discard'),
        cancel: t('discardChanges.keep'),
        destructive: true,
      }).then(agreed => agreed && navigation.dispatch(event.data.action));
    });
    return () => {
      stopWarning();
      stopAsking();
    };
  }, [dirty, navigation, t]);

  return (navigate: () => void) => {
    leaving.current = true;
    navigate();
    leaving.current = false;
  };
}
