import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import { MAX_SENTENCE, sentenceRoutes } from '@haler/contract/sentences';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { go, newId, useDictation, useIsMagnified, useOfflineSave } from '../../hooks';
import { colors, radius, space, typography } from '../../theme';
import { Button, HeroCard, IconButton, Text } from '../common';

export function SentenceCard() {
  const { t } = useTranslation(['overview', 'common']);
  const input = useRef<TextInput>(null);
  // The id stays with its words, so that trying the same sentence again makes no second draft.
  const [{ id, text }, setSentence] = useState(() => ({ id: newId(), text: '' }));
  const [focused, setFocused] = useState(false);
  const [askedEmpty, setAskedEmpty] = useState(false);
  const write = (words: string) => {
    setAskedEmpty(false);
    setSentence({ id: newId(), text: words });
  };
  const magnified = useIsMagnified();
  const dictation = useDictation(text, write);
  const draft = useOfflineSave({ kind: 'draft', create: sentenceRoutes.draft });

  function prepare() {
    if (draft.isPending) return;
    if (dictation.listening) void dictation.toggle();
    if (!text.trim()) {
      setAskedEmpty(true);
      return input.current?.focus();
    }
    draft.mutate(
      { id, label: text, body: { text } },
      {
        onSuccess(saved) {
          write('');
          if (saved) go.link(`/documents/${saved.id}`);
        },
      },
    );
  }

  const caption = dictation.listening
    ? t('sentence.listening')
    : askedEmpty
      ? t('sentence.empty')
      : t('sentence.title');
  return (
    <HeroCard>
      <View style={styles.pill} aria-live="polite">
        <Sparkles size={13} color={colors.onBrand} />
        <Text variant="badge" color="onBrand">
          {caption}
        </Text>
      </View>
      <View style={[styles.box, magnified && styles.stacked, focused && styles.focused]}>
        <View style={[styles.words, magnified && styles.wholeWidth]}>
          {/* An unseen copy of the words gives the box its height, on phones and in browsers alike. */}
          <Text aria-hidden variant={text ? 'input' : 'body'} numberOfLines={8} style={styles.copy}>
            {text || t('sentence.example')}
          </Text>
          <TextInput
            ref={input}
            testID="sentence"
            aria-label={t('sentence.label')}
            placeholder={t('sentence.example')}
            placeholderTextColor={colors.onBrandSoft}
            selectionColor={colors.avatar}
            multiline

            maxLength={MAX_SENTENCE}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={write}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            enterKeyHint="go"
            blurOnSubmit
            onSubmitEditing={prepare}
            style={[styles.input, !text && typography.body]}
          />
        </View>
        {dictation.available && (
          <IconButton
            icon={dictation.listening ? Square : Mic}
            tone={dictation.listening ? 'bad' : 'brand'}
            label={t(dictation.listening ? 'common:dictation.stop' : 'common:dictation.start')}
            onPress={dictation.toggle}
          />
        )}
      </View>
      <Button
        variant="onBrand"
        label={t('sentence.prepare')}
        iconAfter={ArrowRight}
        busy={draft.isPending}
        onPress={prepare}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.lg,
    backgroundColor: colors.glass,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.glass,
  },
  words: { flexGrow: 1, flexBasis: 0, minHeight: 44 },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeWidth: { flexBasis: '100%' },
  copy: { opacity: 0 },
  focused: { borderColor: colors.onBrand },
  input: {
    ...typography.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.onBrand,
    textAlignVertical: 'top',
  },
});
