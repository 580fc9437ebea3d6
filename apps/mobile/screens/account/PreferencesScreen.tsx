import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContentStyle } from '../../components/form/use-form-content-style';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import {
  usePreferencesStore,
  type AppearancePreference,
  type LanguagePreference,
} from '../../stores/preferences-store';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];
const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'es'];

export function PreferencesScreen() {
  const { t } = useTranslation('account');
  const { appearance, language, setAppearance, setLanguage } = usePreferencesStore();
  const contentStyle = useFormContentStyle();

  return (
    <Screen title={t('screens.Preferences')}>
      <ScrollContent contentContainerStyle={contentStyle}>
        <FieldFrame label={t('appearance.label')} hint={t('appearance.hint')}>
          <SegmentedPicker
            label={t('appearance.label')}
            options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={appearance}
            onChange={setAppearance}
          />
        </FieldFrame>
        <FieldFrame label={t('language.label')} hint={t('language.hint')}>
          <SegmentedPicker
            label={t('language.label')}
            options={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`language.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        </FieldFrame>
      </ScrollContent>
    </Screen>
  );
}
