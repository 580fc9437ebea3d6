import { TEST_LOGINS } from './logins';
import { NEIGHBOURS } from './neighbours';
import { createSeedDog, type SeedOwner } from './seed-owner';

const [ana, bruno, carla] = TEST_LOGINS;

/** Lives in Punta del Este, outside the region and over 100 km from all seeded content. */
export const REMOTE_OWNER: SeedOwner = {
  uid: 'irene',
  displayName: 'Irene Bianchi',
  home: { lat: -34.96, lng: -54.94 },
  dogs: [],
};

/**
 * The homes of the test logins are over 600 m from `DEMO_POSITION` and from the route to Parque
 * Rodó, so their privacy zones never hide that walk.
 */
export const SEED_OWNERS: SeedOwner[] = [
  {
    uid: ana.uid,
    displayName: ana.displayName,
    home: { lat: -34.9055, lng: -56.1505 },
    dogs: [
      createSeedDog(
        'Biscuit',
        'Golden Retriever',
        'f',
        3,
        ['friendly', 'playful'],
        'Carries a tennis ball everywhere and wants to say hello to everyone in Parque Rodó.',
      ),
      createSeedDog('Luna', 'Border Collie', 'f', 8, ['calm'], 'Keeps an eye on Biscuit.'),
    ],
  },
  {
    uid: bruno.uid,
    displayName: bruno.displayName,
    home: { lat: -34.916, lng: -56.1545 },
    dogs: [
      createSeedDog(
        'Thor',
        'German Shepherd',
        'm',
        5,
        ['reactive'],
        'Needs space from other dogs.',
      ),
    ],
  },
  {
    uid: carla.uid,
    displayName: carla.displayName,
    home: { lat: -34.9005, lng: -56.1675 },
    dogs: [],
  },
  ...NEIGHBOURS,
  REMOTE_OWNER,
];
