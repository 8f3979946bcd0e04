import { translation as english } from './locales/en';
import { translation as spanish } from './locales/es';
import { translation as simplifiedChinese } from './locales/zh-Hans';

export const resources = {
  en: { translation: english },
  es: { translation: spanish },
  'zh-Hans': { translation: simplifiedChinese },
};

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
