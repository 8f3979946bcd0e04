import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import type { LanguagePreference } from '../../stores/appStores';
import { ChoiceRow, type ChoiceOption } from './ChoiceRow';

/** Not translated, so that users can find their language from any other. */
const LANGUAGE_OPTIONS: ChoiceOption<LanguagePreference>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'zh-Hans', label: '简体中文' },
];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const selectedLanguage = useAppStore('configuration', ({ preferences }) => preferences.language);
  const { mutate: saveLanguage } = useSaveMutation((language: LanguagePreference) =>
    settings.setLanguage(language),
  );
  const systemOption: ChoiceOption<LanguagePreference> = {
    value: 'system',
    label: t('settings.language.system'),
    description: t('settings.language.systemHint'),
  };
  return (
    <ChoiceRow
      title={t('settings.language.title')}
      icon={Languages}
      tone="neutral"
      options={[systemOption, ...LANGUAGE_OPTIONS]}
      selectedValue={selectedLanguage}
      onSelect={saveLanguage}
    />
  );
}
