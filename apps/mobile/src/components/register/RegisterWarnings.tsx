import { warningText, type RegisterWarning, type WarningCode } from '@haler/contract/register';
import { useLanguage } from '../../hooks';
import type { Tone } from '../../theme';
import { Banner } from '../common';

const GRAVE: readonly WarningCode[] = [
  'ended',
  'notInRegister',
  'vatNumberInvalid',
  'unreliablePayer',
];

export const warningTone = ({ code }: RegisterWarning): Tone =>
  GRAVE.includes(code) ? 'bad' : 'warning';

/** What the registers hold against a business, in plain words. */
export function RegisterWarnings({ warnings }: { warnings: readonly RegisterWarning[] }) {
  const language = useLanguage();
  return warnings.map(warning => {
    const { title, advice } = warningText(warning, language);
    return <Banner key={warning.code} tone={warningTone(warning)} title={title} message={advice} />;
  });
}
