import { registerRoutes } from '@haler/contract/register';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  DateInput,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
} from '../../components/common';
import { ChangedFields } from '../../components/register/ChangedFields';
import { go, useApiAction, useApiQuery, useMay, useParams, useToday } from '../../hooks';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';

export default function RegisterChangeScreen() {
  const { t } = useTranslation('register');
  const checkedDay = useCheckedDay();
  const today = useToday();
  const [vatFrom, setVatFrom] = useState(today);
  const params = { changeId: useParams<'RegisterChange'>().id };
  const query = useApiQuery(registerRoutes.getChange, { params }, { offline: false });
  const apply = useApiAction(registerRoutes.applyChange, { success: t('change.applied') });
  const keep = useApiAction(registerRoutes.dismissChange, { success: t('change.kept') });
  const mayDecide = useMay(query.data?.customerId ? 'write' : 'manage');
  const done = { onSuccess: go.back };

  const footer = query.data && !query.error && mayDecide && (
    <>
      <Button
        variant="secondary"
        label={t('change.keep')}
        busy={keep.isPending}
        onPress={() => keep.mutate({ params }, done)}
      />
      <Button
        grow
        label={t('change.apply')}
        busy={apply.isPending}
        onPress={() => apply.mutate({ params, body: { vatFrom: vatFrom || today } }, done)}
      />
    </>
  );

  return (
    <Screen title={t('change.title')} footer={footer}>
      <QueryView query={query}>
        {change => (
          <>
            <RowGroup>
              <ListRow
                left={<Avatar name={change.name} />}
                title={change.name}
                subtitle={t('change.found', { date: checkedDay(change.foundAt) })}
              />
            </RowGroup>
            <ChangedFields change={change} />
            {mayDecide && !change.customerId && change.registered.vatStatus && (
              <Card>
                <DateInput
                  label={t('change.vatFrom')}
                  hint={t('change.vatFromHint')}
                  value={vatFrom}
                  onChange={setVatFrom}
                  max={today}
                />
              </Card>
            )}
            <Text variant="small" color="muted" align="center">
              {t('change.frozen')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
