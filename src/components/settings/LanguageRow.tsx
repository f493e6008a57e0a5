import {
  useChooseLanguage,
  useLanguage,
} from '@molaro/client/account/language';
import { languages } from '@molaro/core/vocabulary';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { FailureNotice } from '../common/FailureNotice';
import { RadioRow } from '../common/RadioRow';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

export function LanguageRow() {
  const { t } = useTranslation();
  const current = useLanguage();
  const choose = useChooseLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function close() {
    setIsOpen(false);
    choose.reset();
  }

  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t('account.language.title')}
        value={t(`account.language.${current}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('account.language.title')}
        onClose={close}
      >
        {languages.map(language => (
          <RadioRow
            key={language}
            label={t(`account.language.${language}`)}
            checked={language === current}
            onPress={() => choose.mutate(language, { onSuccess: close })}
          />
        ))}
        <FailureNotice error={choose.error} />
        <AppText variant="small" colour="secondary">
          {t('account.settings.languageHint')}
        </AppText>
      </Sheet>
    </>
  );
}
