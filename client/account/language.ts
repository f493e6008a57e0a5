import type { Language } from '@molaro/core/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../clientContext';
import { languageChosen } from '../state/preferencesSlice';
import { userLoaded } from '../state/sessionSlice';
import { languageOf } from '../strings/translator';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}

/** Saves the choice on the account first, so that notices never stay in the old language unnoticed. */
export function useChooseLanguage() {
  const { api, session, store } = useClient();
  return useMutation({
    async mutationFn(language: Language) {
      if (session.hasToken()) {
        store.dispatch(
          userLoaded(await api.account.savePreferences({ language })),
        );
      }
      store.dispatch(languageChosen(language));
    },
  });
}
