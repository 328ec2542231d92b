import { useState } from 'react';
import type { Setup } from '../../hooks/companies/useSetup';
import { startFromText } from '../../hooks/customers/start-from-text';
import { Card } from '../common';
import { PrefillSearch } from '../register/PrefillSearch';
import { IdentityFields } from './IdentityFields';

interface Props extends Pick<Setup, 'form' | 'prefill'> {
  showsFields: boolean;
  onByHand: () => void;
}

export function IdentityStep({ form, prefill, showsFields, onByHand }: Props) {
  const [text, setText] = useState('');

  function enterByHand() {
    const start = startFromText(text);
    for (const name of ['name', 'ico', 'dic'] as const) form.setValue(name, start[name] ?? '');
    setText('');
    onByHand();
  }

  return (
    <>
      <Card>
        <PrefillSearch
          text={text}
          onText={setText}
          prefill={prefill}
          onByHand={showsFields ? undefined : enterByHand}
        />
      </Card>
      {showsFields && (
        <Card>
          <IdentityFields control={form.control} />
        </Card>
      )}
    </>
  );
}
