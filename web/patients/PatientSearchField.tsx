import { TextInput } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import { MAX_QUERY_LENGTH } from '@molaro/core/limits';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  value: string;
  onChange(value: string): void;
}

export function PatientSearchField({ value, onChange }: Props) {
  const { t } = useTranslation();
  // The address changes a moment after each key, too late to keep the caret in place.
  const [typed, setTyped] = useState<string | null>(null);

  return (
    <TextInput
      type="search"
      aria-label={t('patients.search')}
      placeholder={t('patients.search')}
      autoComplete="off"
      maxLength={MAX_QUERY_LENGTH}
      leftSection={<Search size={20} color={palette.action} />}
      radius="xl"
      w={300}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}
