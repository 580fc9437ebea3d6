import type { Dog, DogSize } from '@crosspaws/domain/dogs/dog';
import type { Temperament } from '@crosspaws/domain/dogs/temperament';
import type { Point } from '@crosspaws/domain/geo/point';
import { deburr } from 'es-toolkit';
import type { Breed } from '../portraits/breeds';

export interface SeedDog extends Pick<Dog, 'id' | 'name' | 'size' | 'sex' | 'temperament' | 'bio'> {
  breed: Breed;
  ageYears: number;
}

export interface SeedOwner {
  uid: string;
  displayName: string;
  home: Point;
  dogs: SeedDog[];
}

const SIZE_BY_BREED: Record<Breed, DogSize> = {
  Dachshund: 'small',
  'French Bulldog': 'small',
  'Jack Russell Terrier': 'small',
  Poodle: 'small',
  Pug: 'small',
  Schnauzer: 'small',
  Beagle: 'medium',
  'Border Collie': 'medium',
  Corgi: 'medium',
  'Mixed breed': 'medium',
  'Shiba Inu': 'medium',
  Boxer: 'large',
  Dalmatian: 'large',
  'German Shepherd': 'large',
  'Golden Retriever': 'large',
  Greyhound: 'large',
  'Labrador Retriever': 'large',
  'Siberian Husky': 'large',
};

/** The dog's id is its name in lower-case ASCII, so names must be unique. */
export function createSeedDog(
  name: string,
  breed: Breed,
  sex: Dog['sex'],
  ageYears: number,
  temperament: Temperament[],
  bio: string,
): SeedDog {
  const id = deburr(name).toLowerCase();
  return { id, name, breed, size: SIZE_BY_BREED[breed], sex, ageYears, temperament, bio };
}
