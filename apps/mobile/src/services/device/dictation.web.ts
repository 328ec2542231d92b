import type { DictationListener } from '../../types/dictation';

interface Recognition {
  lang: string;
  interimResults: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}
type Engines = Partial<
  Record<'SpeechRecognition' | 'webkitSpeechRecognition', new () => Recognition>
>;

const engine = () =>
  (window as Engines).SpeechRecognition ?? (window as Engines).webkitSpeechRecognition;

export const canDictate = () => engine() !== undefined;

export async function listen(
  locale: string,
  { onText, onEnd }: DictationListener,
): Promise<() => void> {
  const Engine = engine();
  if (!Engine) throw new Error('This browser has no speech recognition');
  const recognition = new Engine();
  recognition.lang = locale;
  recognition.interimResults = true;
  recognition.onresult = ({ results }) =>
    onText(Array.from(results, result => result[0]?.transcript).join(''));
  recognition.onerror = ({ error }) => {
    if (error !== 'no-speech' && error !== 'aborted')
      onEnd(error.endsWith('not-allowed') ? 'denied' : 'failed');
  };
  recognition.onend = () => onEnd();
  recognition.start();
  return () => recognition.stop();
}
