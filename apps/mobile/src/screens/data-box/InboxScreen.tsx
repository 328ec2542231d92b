import { dataBoxRoutes } from '@haler/contract/data-box';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  IconButton,
  PagedList,
  Row,
  Screen,
} from '../../components/common';
import { ConnectionCard } from '../../components/data-box/ConnectionCard';
import { LetterCard } from '../../components/data-box/LetterCard';
import { go, useMay, usePagedQuery } from '../../hooks';

const FILTERS = ['open', 'done', 'all'] as const;

export default function InboxScreen() {
  const { t } = useTranslation('dataBox');
  const [mayWrite, mayManage] = [useMay('write'), useMay('manage')];
  const [show, setShow] = useState<(typeof FILTERS)[number]>('open');
  const [isReading, setReading] = useState(false);
  const letters = usePagedQuery(
    dataBoxRoutes.list,
    { query: { show } },
    { every: isReading && 1500 },
  );
  useEffect(
    () => setReading(letters.items.some(letter => letter.content === 'reading')),
    [letters.items],
  );
  const upload = mayWrite && { label: t('upload.title'), onPress: () => go.to('UploadLetter') };

  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerRight={
        <Row gap="xs">
          {upload && <IconButton icon={Plus} {...upload} />}
          {mayManage && (
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => go.to('DataBoxSettings')}
            />
          )}
        </Row>
      }
    >
      <PagedList
        query={letters}
        header={
          <>
            <ConnectionCard />
            <FilterPills
              label={t('filter.label')}
              value={show}
              onChange={setShow}
              options={FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
            />
          </>
        }
        renderItem={letter => <LetterCard letter={letter} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('empty.title')}
            hint={mayWrite ? t('empty.hint') : undefined}
            action={upload}
          />
        }
      />
    </Screen>
  );
}
