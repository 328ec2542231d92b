import { MAX_BOT_FILES } from '@haler/contract/bot';
import { MAX_SENTENCE } from '@haler/contract/sentences';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import {
  pickFiles,
  toast,
  useCamera,
  useDictation,
  useIsCramped,
  useMay,
  type LocalFile,
} from '../../hooks';
import { colors, radius, sizes, space, typography } from '../../theme';
import { IconButton, MenuButton, Text } from '../common';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onSend: () => void;
  onFiles: (files: LocalFile[]) => void;
  busy: boolean;
}

export function Composer({ text, onChange, onSend, onFiles, busy }: Props) {
  const { t } = useTranslation(['bot', 'common']);
  const camera = useCamera();
  const cramped = useIsCramped();
  const dictation = useDictation(text, onChange);
  const mayWrite = useMay('write');
  const [focused, setFocused] = useState(false);
  const hasWords = text.trim() !== '';

  function attach(files: (LocalFile | null)[]) {
    const chosen = files.filter(file => file !== null);
    if (chosen.length > MAX_BOT_FILES) toast.error(t('tooManyFiles', { number: MAX_BOT_FILES }));
    else if (chosen.length > 0) onFiles(chosen);
  }
  const choose = async () => attach(await pickFiles({ multiple: true }));
  const send = () => hasWords && !busy && onSend();

  // A browser submits no multi-line field by itself; Shift+Enter still starts a new line.
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {mayWrite && camera.available && !busy ? (
        <MenuButton
          icon={Camera}
          tone="brand"
          label={t('attach')}
          title={t('attach')}
          actions={[
            {
              icon: Camera,
              label: t('takePhoto'),
              onPress: async () => attach([await camera.takePhoto()]),
            },
            { icon: FileUp, label: t('chooseFiles'), onPress: choose },
          ]}
        />
      ) : (
        mayWrite && (
          <IconButton
            icon={Camera}
            tone="brand"
            label={t('attach')}
            disabled={busy}
            onPress={choose}
          />
        )
      )}
      <View style={[styles.box, focused && styles.focused]}>
        <View>
          {/* An unseen copy of the words gives the box its height. */}
          <Text aria-hidden variant="input" numberOfLines={5} style={styles.copy}>
            {`${text}\u200b`}
          </Text>
          <TextInput
            aria-label={t('message')}
            placeholder={t(
              dictation.listening
                ? 'listening'
                : dictation.available && !cramped
                  ? 'writeOrDictate'
                  : 'write',
            )}
            placeholderTextColor={colors.muted}
            multiline
            maxLength={MAX_SENTENCE}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={send}
            onKeyPress={sendOnEnter}
            style={styles.input}
          />
        </View>
      </View>
      {dictation.listening || (dictation.available && !hasWords) ? (
        <IconButton
          filled
          icon={dictation.listening ? Square : Mic}
          tone={dictation.listening ? 'bad' : 'brand'}
          label={t(dictation.listening ? 'common:dictation.stop' : 'common:dictation.start')}
          onPress={dictation.toggle}
        />
      ) : (
        <IconButton
          filled
          tone="brand"
          icon={SendHorizontal}
          label={t('send')}
          disabled={!hasWords || busy}
          onPress={send}
        />
      )}
      {camera.viewfinder}
    </>
  );
}

const PADDING = { paddingHorizontal: space.md, paddingVertical: 11 };
const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    marginVertical: -1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand },
  copy: { ...PADDING, opacity: 0 },
  input: {
    ...typography.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...PADDING,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
});
