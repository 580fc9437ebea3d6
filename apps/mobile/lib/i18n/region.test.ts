import { usePreferencesStore } from '../../stores/preferences-store';
import { getLocaleSettings } from '../account/locale-settings';
import { formatWeight } from '../health/weight-text';
import { englishResources } from './english-resources';
import { formatCalendarDate, formatLength } from './format';
import { i18n } from './i18n';
import { spanishResources } from './spanish-resources';

const UNITED_STATES = { regionCode: 'US', measurementSystem: 'us' };
const mockLocale = { languageCode: 'en', ...UNITED_STATES };

jest.mock('expo-localization', () => ({
  getLocales: () => [mockLocale ?? { languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'America/Chicago' }],
}));

beforeEach(() => {
  Object.assign(mockLocale, UNITED_STATES);
});

describe('in the United States', () => {
  test.each([
    [30, '100\u00a0ft'],
    [300, '980\u00a0ft'],
    [305, '0.2\u00a0mi'],
    [5000, '3.1\u00a0mi'],
  ])('shows %d m as %s', (lengthM, expected) => {
    expect(formatLength(lengthM)).toBe(expected);
  });

  test('shows pounds', () => {
    expect(formatWeight(12.247)).toBe('27\u00a0lb');
  });

  test('puts the month first', () => {
    expect(formatCalendarDate('2027-03-28')).toBe('Mar 28, 2027');
  });

  test('converts the lengths in explanations', () => {
    expect(i18n.t('sheet.privacyMessage', { ns: 'presence' })).toContain('100–260\u00a0ft');
  });

  test("gives the server the phone's time zone and date format", () => {
    expect(getLocaleSettings()).toEqual({
      language: 'en',
      timeZone: 'America/Chicago',
      dateLocale: 'en-US-u-hc-h12',
    });
  });

  test('prefers the chosen units', () => {
    usePreferencesStore.setState({ units: 'metric' });

    expect(formatLength(5000)).toBe('5\u00a0km');
  });

  test('prefers the chosen date order', () => {
    usePreferencesStore.setState({ dateOrder: 'day-first' });

    expect(formatCalendarDate('2027-03-28')).toBe('28 Mar 2027');
  });
});

test('combines miles with kilograms in the United Kingdom', () => {
  Object.assign(mockLocale, { regionCode: 'GB', measurementSystem: 'uk' });

  expect([formatLength(5000), formatWeight(12)]).toEqual(['3.1\u00a0mi', '12\u00a0kg']);
});

test('no translation states a metric quantity', () => {
  const translations = JSON.stringify([englishResources, spanishResources]);

  expect(translations.match(/.{0,30}\d\s(m|km|kg)(?!\p{L})/gu)).toBeNull();
});
