import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import type { DictationListener } from '../../types/dictation';

export const canDictate = () => NativeModules.Voice != null;

/** Android's codes for silence and for nothing recognised, and iOS's for silence. */
const HEARD_NOTHING = /^(6|7|1110)\b/;

/** Starts listening, and gives the function that stops it. */
export async function listen(
  locale: string,
  { onText, onEnd }: DictationListener,
): Promise<() => void> {
  if (Platform.OS === 'android') {
    const answer = await PermissionsAndroid.request('android.permission.RECORD_AUDIO');
    if (answer !== 'granted') {
      onEnd('denied');
      return () => {};
    }
  }
  // The library throws on import when its native module is missing.
  const { default: Voice } = await import('@react-native-voice/voice');
  await Voice.destroy();
  const heard = ({ value }: { value?: string[] }) => value?.[0] && onText(value[0]);
  Voice.onSpeechPartialResults = heard;
  Voice.onSpeechResults = heard;
  Voice.onSpeechEnd = () => onEnd();
  Voice.onSpeechError = ({ error }) => {
    const message = error?.message ?? '';
    if (HEARD_NOTHING.test(message)) onEnd();
    else onEnd(/denied|permission|restricted|authorized/i.test(message) ? 'denied' : 'failed');
  };
  await Voice.start(locale);
  return () => void Voice.stop();
}
