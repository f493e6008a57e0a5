import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../clientContext';
import { languageOf } from '../strings/translator';
import { createFormats, type Formats } from './formats';

export function useFormats(): Formats {
  const { clock } = useClient();
  const { t, i18n } = useTranslation();
  const language = languageOf(i18n.language);
  return useMemo(() => createFormats(t, language, clock), [t, language, clock]);
}
