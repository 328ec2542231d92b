import Send from 'lucide-react-native/icons/send';
import type { OutgoingMail } from '@haler/contract/delivery';
import { useTranslation } from 'react-i18next';
import { go, useMay } from '../../hooks';
import { Banner } from '../common';

/** Says when a mail is still on its way, or did not reach everybody. */
export function MailStatus({ mail, documentId }: { mail?: OutgoingMail; documentId: string }) {
  const { t } = useTranslation('delivery');
  const mayWrite = useMay('write');
  if (!mail || mail.kind === 'thanks' || (mail.state === 'sent' && !mail.problem)) return null;
  const title = t(`status.${mail.state}`, { to: mail.to.join(', ') });
  if (mail.state === 'queued')
    return (
      <Banner
        icon={Send}
        title={title}
        message={mail.problem ? t('status.retrying', { problem: mail.problem }) : undefined}
      />
    );
  const again = () =>
    go.to('SendDocument', {
      id: documentId,
      ...(mail.kind === 'reminder' && { kind: 'reminder' }),
    });
  return (
    <Banner
      tone={mail.state === 'failed' ? 'bad' : 'warning'}
      title={title}
      message={mail.problem ?? undefined}
      action={mayWrite && { label: t('status.again'), onPress: again }}
    />
  );
}
