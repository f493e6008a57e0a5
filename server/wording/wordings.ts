import type { Language } from '@molaro/core/vocabulary';
import { english } from './english';
import { romanian } from './romanian';
import type { Wording } from './wording';

export const wordings: Record<Language, Wording> = {
  en: english,
  ro: romanian,
};
