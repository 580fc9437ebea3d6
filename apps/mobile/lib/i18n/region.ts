import type { Language } from '@crosspaws/domain/account/settings';
import type { WeightUnit } from '@crosspaws/domain/health/weight';
import { getLocales } from 'expo-localization';
import { usePreferencesStore } from '../../stores/preferences-store';

const MONTH_FIRST_REGION_CODES = ['AS', 'CA', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'US', 'VI'];

function getMeasurementSystem() {
  const { units } = usePreferencesStore.getState();
  return units === 'system' ? (getLocales()[0].measurementSystem ?? 'metric') : units;
}

export function usesMiles(): boolean {
  return getMeasurementSystem() !== 'metric';
}

/** The United Kingdom measures roads in miles, but weighs dogs in kilograms. */
export function getWeightUnit(): WeightUnit {
  return getMeasurementSystem() === 'us' ? 'lb' : 'kg';
}

export function isMonthFirst(language: Language): boolean {
  const { dateOrder } = usePreferencesStore.getState();
  if (dateOrder !== 'system') return dateOrder === 'month-first';
  return language === 'en' && MONTH_FIRST_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
}
