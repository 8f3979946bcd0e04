import type { Language } from './resources';

const LANGUAGES_BY_SUBTAG = new Map<string, Language>([
  ['en', 'en'],
  ['es', 'es'],
  ['zh', 'zh-Hans'],
]);

function findLanguage(languageTag: string): Language | undefined {
  const [primarySubtag = ''] = languageTag.split('-');
  return LANGUAGES_BY_SUBTAG.get(primarySubtag);
}

/** For `system`, returns the first of the system's `languageTags` that has a translation. */
export function resolveLanguage(preference: Language | 'system', languageTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  return languageTags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the system's regional variant of `language`, such as `en-GB`, for dates and numbers. */
export function resolveFormatLocale(language: string, languageTags: string[]): string {
  return languageTags.find((languageTag) => findLanguage(languageTag) === language) ?? language;
}
