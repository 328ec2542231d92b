import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { DocumentType } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { useIsCramped, useIsMagnified, useIsWide, useLanguage } from '../../../hooks';
import { Button, Column, IconButton, Row } from '../../common';

export type Issuing = 'issue' | 'issueAndSend';

interface Props {
  type: DocumentType;
  problems: number;
  canSend: boolean;
  busy: Issuing | null;
  onShowProblems: () => void;
  onDiscard: () => void;
  onIssue: (how: Issuing) => void;
}

export function DraftFooter({
  type,
  problems,
  canSend,
  busy,
  onShowProblems,
  onDiscard,
  onIssue,
}: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const cramped = useIsCramped();
  const magnified = useIsMagnified();
  const wide = useIsWide();
  const fitsOneRow = useLanguage() === 'en' || wide;
  const stacked = canSend && (cramped || !fitsOneRow);
  const issuing = (how: Issuing) => ({
    busy: busy === how,
    disabled: !!busy && busy !== how,
    onPress: () => onIssue(how),
  });
  const issueAndSend = (
    <Button grow={!stacked} label={t('draft.issueAndSend')} {...issuing('issueAndSend')} />
  );
  return (
    <Column gap="sm" grow>
      {problems > 0 && (
        <Button
          small
          variant="plain"
          icon={TriangleAlert}
          label={t('draft.toCheck', { count: problems })}
          onPress={onShowProblems}
          style={styles.link}
        />
      )}
      <Row gap="sm" wrap={magnified}>
        {canSend && !stacked ? (
          <IconButton
            icon={Trash}
            tone="neutral"
            label={t('common:discard')}
            disabled={!!busy}
            onPress={onDiscard}
          />
        ) : (
          <Button
            grow={stacked || magnified}
            variant="secondary"
            label={t('common:discard')}
            disabled={!!busy}
            onPress={onDiscard}
          />
        )}
        <Button
          grow={!canSend || stacked}
          variant={canSend ? 'secondary' : 'primary'}
          label={t(canSend || cramped || type !== 'invoice' ? 'draft.issue' : 'draft.issueInvoice')}
          {...issuing('issue')}
        />
        {canSend && !stacked && issueAndSend}
      </Row>
      {stacked && issueAndSend}
    </Column>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -space.sm } });
