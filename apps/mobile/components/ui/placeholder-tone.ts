import type { Tone } from '../../theme/tokens';

/** Excludes amber and red, which mean a warning and a lost dog. */
const PLACEHOLDER_TONES: Tone[] = ['blue', 'teal', 'purple', 'green'];

/** The tint of an owner or a dog that has no photo. */
export function getPlaceholderTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PLACEHOLDER_TONES[checksum % PLACEHOLDER_TONES.length];
}
