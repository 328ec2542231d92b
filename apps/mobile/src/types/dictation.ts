export type DictationFailure = 'denied' | 'failed';

export interface DictationListener {
  /** Everything heard so far. */
  onText: (text: string) => void;
  onEnd: (failure?: DictationFailure) => void;
}
