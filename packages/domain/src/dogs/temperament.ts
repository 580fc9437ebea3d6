import { z } from 'zod';

export const temperamentSchema = z.enum([
  'friendly',
  'playful',
  'calm',
  'shy',
  'reactive',
  'not-with-dogs',
]);

export type Temperament = z.infer<typeof temperamentSchema>;

export function isWarningTemperament(temperament: Temperament): boolean {
  return temperament === 'reactive' || temperament === 'not-with-dogs';
}

/** The tag to show where only one fits. A warning takes precedence. */
export function getPrimaryTemperament(tags: Temperament[]): Temperament | undefined {
  return tags.find(isWarningTemperament) ?? tags.at(0);
}
