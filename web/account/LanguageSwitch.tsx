import { SegmentedControl } from '@mantine/core';
import {
  useChooseLanguage,
  useLanguage,
} from '@molaro/client/account/language';
import { languages } from '@molaro/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../common/useToasts';

export function LanguageSwitch({ bg }: { bg?: string }) {
  const { t } = useTranslation();
  const { showFailure } = useToasts();
  const language = useLanguage();
  const choose = useChooseLanguage();
  return (
    <SegmentedControl
      aria-label={t('account.language.title')}
      bg={bg}
      data={languages.map(value => ({
        value,
        label: t(`account.language.${value}`),
      }))}
      value={language}
      onChange={chosen => choose.mutate(chosen, { onError: showFailure })}
    />
  );
}
