import { bankRoutes } from '@haler/contract/bank';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  CopyRow,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { confirm, useApiAction, useApiQuery, useFormat, useMay } from '../../hooks';

export default function NoticesScreen() {
  const { t } = useTranslation('bank');
  const { dateTime } = useFormat();
  const mayManage = useMay('manage');
  // A bank's code for confirming the address arrives while the user waits here.
  const query = useApiQuery(bankRoutes.forwarding, undefined, { offline: false, every: 10_000 });
  const renew = useApiAction(bankRoutes.renewAddress);

  async function askToRenew() {
    const action = t('notices.renew');
    if (
      await confirm({ title: action, message: t('notices.renewHint'), action, destructive: true })
    )
      renew.mutate({});
  }

  return (
    <Screen title={t('notices.title')}>
      <QueryView query={query}>
        {({ address, otherMail }) =>
          address === null ? (
            <Banner tone="warning" message={t('notices.noMailbox')} />
          ) : (
            <>
              <Card>
                <Text>{t('notices.how')}</Text>
                <CopyRow label={t('notices.address')} value={address} />
                <Text color="muted">{t('notices.trust')}</Text>
              </Card>
              {mayManage && (
                <Button
                  variant="tinted"
                  label={t('notices.renew')}
                  busy={renew.isPending}
                  onPress={askToRenew}
                />
              )}
              {otherMail.length > 0 && (
                <Section title={t('notices.other')}>
                  {otherMail.map(mail => (
                    <Card key={mail.id} title={mail.subject} gap="sm">
                      <Text
                        variant="caption"
                        color="muted"
                      >{`${mail.from} · ${dateTime(mail.at)}`}</Text>
                      <Text selectable>{mail.text}</Text>
                    </Card>
                  ))}
                </Section>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
