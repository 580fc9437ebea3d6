import type { Accessory, Anatomy, DogAppearance } from './appearance';
import { COATS } from './coats';

type CoatName = keyof typeof COATS;
type BreedLook = Pick<DogAppearance, keyof Anatomy | 'coat'>;

const RETRIEVER: Anatomy = { head: 'round', ears: 'floppy', muzzle: 'medium' };
const SHEPHERD: Anatomy = { head: 'fluffy', ears: 'tall', muzzle: 'long' };
const COLLIE: Anatomy = { head: 'fluffy', ears: 'folded', muzzle: 'medium' };
const HOUND: Anatomy = { head: 'round', ears: 'long', muzzle: 'medium' };
const SIGHTHOUND: Anatomy = { head: 'narrow', ears: 'folded', muzzle: 'long' };
const MASTIFF: Anatomy = { head: 'wide', ears: 'folded', muzzle: 'short' };
const SPITZ: Anatomy = { head: 'fluffy', ears: 'pointed', muzzle: 'medium' };
const TERRIER: Anatomy = { head: 'round', ears: 'folded', muzzle: 'medium' };

function createLooks(anatomy: Anatomy, ...coatNames: CoatName[]): BreedLook[] {
  return coatNames.map((coatName) => ({ ...anatomy, coat: COATS[coatName] }));
}

const LOOKS_BY_BREED = {
  'Golden Retriever': createLooks(RETRIEVER, 'golden', 'cream', 'red'),
  'Labrador Retriever': createLooks(RETRIEVER, 'chocolate', 'black', 'cream'),
  'German Shepherd': createLooks(SHEPHERD, 'sable', 'blackAndTan'),
  'Border Collie': createLooks(COLLIE, 'blackAndWhite', 'merle', 'brownAndWhite'),
  Beagle: createLooks(HOUND, 'tanAndWhite', 'lemon'),
  Dachshund: createLooks({ ...SIGHTHOUND, ears: 'long' }, 'red', 'blackAndTan'),
  'French Bulldog': createLooks({ ...MASTIFF, ears: 'bat' }, 'blue', 'blackPatched', 'cream'),
  Pug: createLooks(MASTIFF, 'fawn', 'black'),
  Poodle: createLooks({ ...SIGHTHOUND, ears: 'curly' }, 'apricot', 'white', 'chocolate'),
  'Shiba Inu': createLooks({ ...SPITZ, head: 'round' }, 'orange', 'sesame'),
  'Siberian Husky': createLooks(SPITZ, 'greyMask', 'copperMask'),
  Dalmatian: createLooks(RETRIEVER, 'blackSpotted', 'liverSpotted'),
  Corgi: createLooks({ ...SPITZ, ears: 'tall' }, 'orangeAndWhite', 'tricolor'),
  Schnauzer: createLooks({ ...TERRIER, muzzle: 'bearded' }, 'silver', 'black'),
  'Jack Russell Terrier': createLooks(TERRIER, 'tanPatched', 'tanAndWhite'),
  Boxer: createLooks({ ...MASTIFF, head: 'round' }, 'mahogany', 'brownAndWhite'),
  Greyhound: createLooks(SIGHTHOUND, 'blue', 'lemon'),
  'Mixed breed': [
    ...createLooks(RETRIEVER, 'blackPatched', 'tricolor'),
    ...createLooks({ ...SPITZ, muzzle: 'bearded' }, 'golden', 'white'),
    ...createLooks(COLLIE, 'red', 'sable'),
    ...createLooks(HOUND, 'merle'),
    ...createLooks(SPITZ, 'chocolate'),
  ],
};

export type Breed = keyof typeof LOOKS_BY_BREED;

// The three lengths are coprime, so the combinations repeat only after 140 dogs.
const BACKGROUND_COLORS = [
  '#ffe2b8',
  '#cdeef2',
  '#d3efd6',
  '#ffd9d6',
  '#d2e3fc',
  '#fbedb0',
  '#e4d8fa',
];
const ACCESSORIES: Accessory[] = ['bandana', 'collar', 'none', 'bow-tie'];
const ACCESSORY_COLORS = ['#2f7fd9', '#e0524a', '#2a9d8f', '#8a5cd0', '#ee6f9c'];

/** `dogIndex` selects one dog of `breed`: its coat, its background and its accessory. */
export function getBreedAppearance(breed: Breed, dogIndex: number): DogAppearance {
  const looks = LOOKS_BY_BREED[breed];
  const breeds = Object.keys(LOOKS_BY_BREED);
  const styleIndex = breeds.indexOf(breed) + dogIndex * (breeds.length + 1);
  return {
    ...looks[dogIndex % looks.length],
    backgroundColor: BACKGROUND_COLORS[styleIndex % BACKGROUND_COLORS.length],
    accessory: ACCESSORIES[styleIndex % ACCESSORIES.length],
    accessoryColor: ACCESSORY_COLORS[styleIndex % ACCESSORY_COLORS.length],
    variant: 0,
  };
}
