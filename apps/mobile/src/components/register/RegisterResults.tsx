import type { RegisterHit } from '@haler/contract/register';
import { foldedWords, hasValidIcoCheckDigit } from '@haler/core';
import type { RegisterQuery } from '@haler/core/register';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeError, isUnanswered, useDebounced } from '../../hooks';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';
import type { RegisterSearching } from '../../hooks/register/useRegisterSearch';
import { colors } from '../../theme';
import { Banner, Column, Row, Text } from '../common';
import { HitRow } from './HitRow';

const SLOW_MS = 3000;

export const ResultsHeading = ({ children }: { children: string }) => (
  <Text variant="label" color="muted" role="heading" aria-level={3}>
    {children}
  </Text>
);

function notFoundKind(query: RegisterQuery) {
  if (query.kind === 'ico') return hasValidIcoCheckDigit(query.number) ? 'ico' : 'mistyped';
  return query.kind === 'euVat' ? 'euVat' : 'name';
}

function Notice({ search: { answer, error, query, retry } }: { search: RegisterSearching }) {
  const { t } = useTranslation(['register', 'common']);
  const checkedDay = useCheckedDay();
  const waiting = !answer && !error;
  const slow = useDebounced(waiting && JSON.stringify(query), SLOW_MS) === JSON.stringify(query);
  const note = (text: string) => (
    <Text variant="small" color="muted" grow>
      {text}
    </Text>
  );
  const outage = (message: string) => (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );

  if (error) return outage(isUnanswered(error) ? t('search.offline') : describeError(error));
  if (!answer) {
    return (
      <Row gap="sm">
        <ActivityIndicator size={16} color={colors.brand} aria-hidden />
        {note(t(slow ? 'search.slow' : 'search.asking'))}
      </Row>
    );
  }
  if (answer.outcome === 'unknown') return outage(t('search.unknown'));
  if (answer.staleSince) return outage(t('stale', { date: checkedDay(answer.staleSince) }));
  if (answer.outcome === 'notFound')
    return <Banner tone="neutral" message={t(`search.notFound.${notFoundKind(query)}`)} />;
  if (answer.outcome === 'tooMany' || answer.outcome === 'personalNumber')
    return <Banner message={t(`search.${answer.outcome}`)} />;
  return (
    answer.total > answer.hits.length && (
      <Row>{note(t('search.more', { total: answer.total }))}</Row>
    )
  );
}

function shownHits({ answer, error, earlierHits, query }: RegisterSearching): RegisterHit[] {
  if (answer || error || query.kind !== 'name') return answer?.hits ?? [];
  const words = foldedWords(query.readings[0]?.name ?? '');
  return earlierHits.filter(hit =>
    words.every(word => foldedWords(hit.name).join(' ').includes(word)),
  );
}

interface Props {
  search: RegisterSearching;
  /** Hits to leave out, because they are listed among the saved customers. */
  isListed?: (hit: RegisterHit) => boolean;
  /** The number of the hit that is being fetched or saved. */
  busy: string | null;
  most?: number;
  onPick: (hit: RegisterHit) => void;
}

/** The register's hits as the user types, or in plain words why there are none. */
export function RegisterResults({ search, isListed, busy, most, onPick }: Props) {
  const { t } = useTranslation('register');
  const all = shownHits(search);
  const hits = all.filter(hit => !isListed?.(hit)).slice(0, most);
  if (search.query.kind === 'tooShort' || (all.length > 0 && hits.length === 0)) return null;
  return (
    <Column gap="xs">
      <ResultsHeading>{t('search.heading')}</ResultsHeading>
      {hits.map(hit => (
        <HitRow key={hit.number} hit={hit} busy={busy === hit.number} onPress={() => onPick(hit)} />
      ))}
      <View aria-live="polite">
        <Notice search={search} />
      </View>
    </Column>
  );
}
