import type { Point } from '@crosspaws/domain/geo/point';

export interface TestLogin {
  uid: string;
  displayName: string;
  email: string;
  password: string;
  description: string;
}

export const TEST_PASSWORD = 'crosspaws';

/** Where the simulated phone starts: a short walk from Parque Rodó, Montevideo. */
export const DEMO_POSITION: Point = { lat: -34.9075, lng: -56.159 };

/** Every seeded owner can sign in with this address and `TEST_PASSWORD`. */
export function getSeedEmail(uid: string): string {
  return `${uid}@example.com`;
}

function createTestLogin(uid: string, displayName: string, description: string): TestLogin {
  return { uid, displayName, description, email: getSeedEmail(uid), password: TEST_PASSWORD };
}

export const TEST_LOGINS = [
  createTestLogin('ana', 'Ana Silva', 'Two dogs, Biscuit and Luna'),
  createTestLogin('bruno', 'Bruno Pereira', 'One reactive dog, Thor'),
  createTestLogin('carla', 'Carla Méndez', 'No dog yet'),
];
