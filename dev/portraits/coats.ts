import type { Coat } from './appearance';

const WHITE = '#fffaf2';
const CREAM = '#fff1dc';
const TAN = '#d39a5c';
const MASK = '#5a4a44';

function createCoat(
  color: string,
  earColor: string,
  lightColor: string,
  ...markings: Coat['markings']
): Coat {
  return { color, earColor, lightColor, markings };
}

export const COATS = {
  golden: createCoat('#e0a558', '#b9772e', CREAM),
  cream: createCoat('#f0d6a6', '#d9b06f', WHITE),
  red: createCoat('#bd6a35', '#8f4720', '#e3a671'),
  chocolate: createCoat('#6f4a33', '#4a2f20', '#9a6d4e'),
  black: createCoat('#45434b', '#2b2a30', '#706d78'),
  white: createCoat('#f8f1e6', '#e3d5c0', '#ffffff'),
  apricot: createCoat('#edb884', '#d9975a', '#f9dcb9'),
  silver: createCoat('#858a94', '#5a5f69', '#eceef1'),
  blue: createCoat('#7f8a9c', '#5d6779', WHITE, 'blaze'),
  blackAndTan: createCoat('#423a3a', '#2a2425', TAN, 'eyebrows'),
  blackAndWhite: createCoat('#3d3c44', '#29282e', WHITE, 'blaze'),
  brownAndWhite: createCoat('#8d5535', '#653820', WHITE, 'blaze'),
  tanAndWhite: createCoat('#d28e45', '#8d5226', WHITE, 'blaze'),
  lemon: createCoat('#ecc587', '#d09d52', WHITE, 'blaze'),
  tricolor: { ...createCoat('#423a3a', '#2a2425', TAN, 'cheeks', 'eyebrows'), muzzleColor: WHITE },
  merle: { ...createCoat('#a3abb8', '#565c69', WHITE, 'patch', 'blaze'), irisColor: '#62aee6' },
  orange: createCoat('#ec8f3e', '#d3722a', CREAM, 'cheeks', 'eyebrows'),
  orangeAndWhite: createCoat('#e59646', '#cc7a2e', WHITE, 'cheeks', 'blaze'),
  sesame: createCoat('#4a4242', '#302a2b', CREAM, 'cheeks', 'eyebrows'),
  sable: { ...createCoat('#c98a47', '#4a3a33', '#e6bb83', 'cap'), muzzleColor: MASK },
  greyMask: { ...createCoat('#eceef2', '#596170', '#ffffff', 'cap'), irisColor: '#4ea5e6' },
  copperMask: { ...createCoat('#f7ece0', '#a85d34', '#ffffff', 'cap'), irisColor: '#4ea5e6' },
  fawn: { ...createCoat('#e8c796', '#54453f', CREAM, 'wrinkles'), muzzleColor: MASK },
  mahogany: { ...createCoat('#b8703a', '#7d4522', WHITE, 'blaze'), muzzleColor: MASK },
  blackSpotted: createCoat('#f8f5f0', '#35333a', '#ffffff', 'spots'),
  liverSpotted: createCoat('#f8f5f0', '#7d4c31', '#ffffff', 'spots'),
  blackPatched: createCoat('#f8f3ea', '#48454d', '#ffffff', 'patch'),
  tanPatched: createCoat('#f8f3ea', '#c9843f', '#ffffff', 'patch'),
} satisfies Record<string, Coat>;
