import type { Translated } from '@haler/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDictate, listen } from '../../services/device/dictation';
import type { DictationFailure } from '../../types/dictation';
import { toast } from '../../utils/feedback';
import { useLanguage } from '../common/useFormat';

const SPOKEN: Translated = { en: 'en-GB', cs: 'cs-CZ', uk: 'uk-UA', ru: 'ru-RU' };

/** Dictates onto the end of a text. Show the microphone only while `available`. */
export function useDictation(text: string, onChange: (text: string) => void) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [state, setState] = useState<'idle' | 'listening' | 'denied'>('idle');
  const stop = useRef(() => {});
  useEffect(() => () => stop.current(), []);

  function onEnd(failure?: DictationFailure) {
    if (failure) toast.error(t(`dictation.${failure}`));
    setState(now => (failure === 'denied' || now === 'denied' ? 'denied' : 'idle'));
  }

  async function toggle() {
    if (state === 'listening') {
      stop.current();
      return onEnd();
    }
    setState('listening');
    const onText = (heard: string) => onChange(`${text.trim()} ${heard}`.trim());
    try {
      stop.current = await listen(SPOKEN[language], { onText, onEnd });
    } catch {
      onEnd('failed');
    }
  }

  return {
    available: state !== 'denied' && canDictate(),
    listening: state === 'listening',
    toggle,
  };
}
