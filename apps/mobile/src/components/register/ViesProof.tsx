import { registerRoutes } from '@haler/contract/register';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';
import { Banner, Card, CopyRow, Text } from '../common';

/** The VIES check that is kept with a document for an EU business. Nothing for any other. */
export function ViesProof({ documentId }: { documentId: string }) {
  const { t } = useTranslation('register');
  const checkedDay = useCheckedDay();
  const proof = useApiQuery(registerRoutes.viesProof, { params: { documentId } }).data?.proof;
  // A second observer of the same query, which asks again only while the answer is awaited.
  useApiQuery(
    registerRoutes.viesProof,
    { params: { documentId } },
    { every: proof?.valid === null && 5000 },
  );
  if (!proof) return null;

  const { valid, vatNumber, checkedAt, consultationNumber } = proof;
  const facts = { number: vatNumber, date: checkedAt ? checkedDay(checkedAt) : '' };
  const term = { title: t('vies.consultation'), text: t('vies.consultationHint') };
  return (
    <Card title={t('vies.title')}>
      {valid === null && <Banner tone="neutral" message={t('vies.pending')} />}
      {valid !== null && (
        <Banner
          tone={valid ? 'good' : 'bad'}
          message={t(valid ? 'vies.valid' : 'vies.invalid', facts)}
        />
      )}
      {consultationNumber && <CopyRow label={term.title} term={term} value={consultationNumber} />}
      {valid && !consultationNumber && (
        <Text variant="small" color="muted">
          {t('vies.noConsultation')}
        </Text>
      )}
    </Card>
  );
}
