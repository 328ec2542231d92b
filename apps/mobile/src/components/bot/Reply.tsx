import type { BotButton, BotReply } from '@haler/contract/bot';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { go } from '../../hooks';
import { space } from '../../theme';
import { Button, Row, Text } from '../common';
import { BotBubble } from './Bubble';
import { IssuedDocument } from './IssuedDocument';
import { SummaryCard } from './SummaryCard';

const VARIANTS = { primary: 'primary', secondary: 'tinted', quiet: 'secondary' } as const;

interface Props {
  reply: BotReply;
  /** It is in the newest answer, so its buttons still work. */
  latest: boolean;
  onButton: (button: BotButton) => void;
}

export function Reply({
  reply: { text, card, buttons = [], document, open },
  latest,
  onButton,
}: Props) {
  const { t } = useTranslation('bot');
  const offered = latest ? buttons : [];
  // The text lists choices for channels without buttons.
  const isListed = (line: string, i: number) =>
    offered.some(({ label }) => line === `${i}. ${label}`);
  const words = text.split('\n').filter((line, i) => !isListed(line, i) && line !== document?.link);
  return (
    <BotBubble wide={Boolean(card ?? document)}>
      {card ? (
        <SummaryCard card={card} waiting={latest} />
      ) : (
        <Text selectable>{words.join('\n')}</Text>
      )}
      {document && <IssuedDocument document={document} showsCode={latest} />}
      {offered.length > 0 && (
        <Row wrap gap="none" style={styles.buttons}>
          {offered.map(button => (
            <Button
              key={button.id}
              small
              variant={VARIANTS[button.style]}
              label={button.label}
              onPress={() => onButton(button)}
            />
          ))}
          {open?.kind === 'draft' && (
            <Button
              small
              variant="plain"
              label={t('openDraft')}
              onPress={() => go.link(`/documents/${open.id}`)}
            />
          )}
        </Row>
      )}
      {open?.kind === 'expense' && (
        <Button
          small
          variant="tinted"
          label={t('open')}
          onPress={() => go.link(`/expenses/${open.id}`)}
        />
      )}
    </BotBubble>
  );
}

const styles = StyleSheet.create({ buttons: { columnGap: space.sm } });
