export type EarShape = 'floppy' | 'long' | 'pointed' | 'tall' | 'bat' | 'folded' | 'curly';
export type HeadShape = 'round' | 'wide' | 'narrow' | 'fluffy';
export type MuzzleShape = 'medium' | 'short' | 'long' | 'bearded';
export type Marking = 'blaze' | 'cheeks' | 'eyebrows' | 'patch' | 'spots' | 'cap' | 'wrinkles';
export type Accessory = 'collar' | 'bandana' | 'bow-tie' | 'none';
export type Expression = 'panting' | 'calm' | 'joyful' | 'winking' | 'ball';
export type Scenery = 'plain' | 'park' | 'beach' | 'sunset' | 'home';

export interface Coat {
  color: string;
  /** Also the colour of a patch, a cap and spots. */
  earColor: string;
  /** The chest, a blaze, cheeks and eyebrows. */
  lightColor: string;
  /** Defaults to `lightColor`. */
  muzzleColor?: string;
  irisColor?: string;
  markings: Marking[];
}

export interface Anatomy {
  head: HeadShape;
  ears: EarShape;
  muzzle: MuzzleShape;
}

export interface DogAppearance extends Anatomy {
  coat: Coat;
  backgroundColor: string;
  accessory: Accessory;
  accessoryColor: string;
  /** 0 is the profile portrait. Other values change the pose and the scenery, not the dog. */
  variant: number;
}
