import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionCard, Sheet, Stack } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/languages';
import { updatePreferences, usePreferencesStore } from '@/store/preferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('profile');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageOverride = usePreferencesStore((preferences) => preferences.languageOverride);

  function getLanguageName(language: Language | null): string {
    return language ? LANGUAGE_NAMES[language] : t('settings.phoneLanguage');
  }

  function selectLanguage(language: Language | null): void {
    updatePreferences({ languageOverride: language });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        subtitle={getLanguageName(languageOverride)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={t('settings.language')}>
        <Stack role="radiogroup" aria-label={t('settings.language')} gap="sm">
          {[null, ...LANGUAGES].map((language) => (
            <OptionCard
              key={language ?? 'phone'}
              title={getLanguageName(language)}
              isSelected={language === languageOverride}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
