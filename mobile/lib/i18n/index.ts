import { messageOf, type Language, type ProblemCode } from '@pondok/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { declareLanguage } from '../device/pageLanguage';
import { ApiError } from '../http';
import { usePreferences } from '../store/preferences';
import { INDONESIAN_REFUSALS, WORDS } from './words';

export type TextKey = keyof typeof WORDS;
type Values = Record<string, string | number | null | undefined>;

function resourcesAt(column: 0 | 1): { translation: Record<string, string> } {
  return {
    translation: Object.fromEntries(
      Object.entries(WORDS).map(([key, pair]) => [key, pair[column]]),
    ),
  };
}

function chosenLanguage(): Language {
  // Older Androids still call Indonesian "in".
  const isIndonesian = ['id', 'in'].includes(getLocales()[0]?.languageCode ?? '');
  return usePreferences.getState().language ?? (isIndonesian ? 'id' : 'en');
}

const i18n = createInstance().use(initReactI18next).on('languageChanged', declareLanguage);
void i18n.init({
  lng: chosenLanguage(),
  resources: { en: resourcesAt(0), id: resourcesAt(1) },
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
usePreferences.subscribe(() => {
  if (i18n.language !== chosenLanguage()) void i18n.changeLanguage(chosenLanguage());
});

/** For code outside a component; a component takes `useT`, to follow a change of language. */
export function t(key: TextKey, values: Values = {}): string {
  const singular = values.n === 1 && `${key}.one` in WORDS;
  const text = i18n.t(singular ? `${key}.one` : key, { replace: values });
  // A line must not break between "Rp" and its number.
  return text.replace(/\bRp (?=\d)/g, 'Rp\u00a0');
}

export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language as Language;
}

export function useT(): typeof t {
  const language = useLanguage();
  // A new function for each language, so that memoised rows are drawn again.
  return useMemo(() => Object.assign(t.bind(null), { language }), [language]);
}

export function problemText(code: ProblemCode): string {
  return (i18n.language === 'id' && INDONESIAN_REFUSALS[code]) || messageOf(code);
}

export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('error.unexpected');
  if (error.code === 'offline') return t('error.offline');
  return error.code === 'saved_differently' ? t('error.savedDifferently') : problemText(error.code);
}
