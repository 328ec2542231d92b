import { fold } from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioList, type ChoiceProps } from '../Choices';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Sheet, type SheetProps } from './Sheet';

const SEARCH_FROM = 12;

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: SheetProps & ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, hint = '' }) =>
    fold(`${label} ${hint}`).includes(fold(search.trim())),
  );
  function close() {
    setSearch('');
    sheet.onClose();
  }
  return (
    <Sheet {...sheet} onClose={close}>
      {options.length > SEARCH_FROM && <SearchField value={search} onChange={setSearch} />}
      {found.length === 0 && (
        <Text color="muted" align="center">
          {t('nothingFound')}
        </Text>
      )}
      <RadioList
        label={sheet.title}
        options={found}
        value={value}
        onChange={chosen => {
          close();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}
