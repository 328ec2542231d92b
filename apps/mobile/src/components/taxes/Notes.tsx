import type { TaxNote } from '@haler/contract/taxes';
import { useTranslation } from 'react-i18next';
import { go, useMay } from '../../hooks';
import { Banner } from '../common';

export function Notes({ notes }: { notes: readonly TaxNote[] }) {
  const { t } = useTranslation('taxes');
  const mayWrite = useMay('write');
  return notes.map(({ text, tone, link }, at) => (
    <Banner
      key={at}
      tone={tone === 'info' ? 'brand' : 'warning'}
      message={text}
      action={mayWrite && link !== null && { label: t('open'), onPress: () => go.link(link) }}
    />
  ));
}
