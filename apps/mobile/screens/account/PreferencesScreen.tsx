import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContentStyle } from '../../components/form/use-form-content-style';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import {
  usePreferencesStore,
  type AppearancePreference,
  type DateOrderPreference,
  type LanguagePreference,
  type UnitsPreference,
} from '../../stores/preferences-store';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];
const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'es'];
const UNIT_PREFERENCES: UnitsPreference[] = ['system', 'metric', 'us'];
const DATE_ORDERS: DateOrderPreference[] = ['system', 'day-first', 'month-first'];

export function PreferencesScreen() {
  const { t } = useTranslation('account');
  const { appearance, language, setAppearance, setLanguage } = usePreferencesStore();
  const { units, dateOrder, setUnits, setDateOrder } = usePreferencesStore();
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
        <FieldFrame label={t('units.label')} hint={t('units.hint')}>
          <SegmentedPicker
            label={t('units.label')}
            options={UNIT_PREFERENCES.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={units}
            onChange={setUnits}
          />
        </FieldFrame>
        <FieldFrame label={t('dateOrder.label')}>
          <SegmentedPicker
            label={t('dateOrder.label')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`dateOrder.${value}`) }))}
            value={dateOrder}
            onChange={setDateOrder}
          />
        </FieldFrame>
      </ScrollContent>
    </Screen>
  );
}
