import type { Language } from '@crosspaws/domain/account/settings';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  locale: string;
  width: number;
}

export const VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', language: 'en', locale: 'en-US', width: 390 },
  { name: 'dark', colorScheme: 'dark', language: 'en', locale: 'en-US', width: 390 },
  { name: 'es-360', colorScheme: 'light', language: 'es', locale: 'es-UY', width: 360 },
];
