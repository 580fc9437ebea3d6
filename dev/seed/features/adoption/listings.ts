import type { ApplicationDetails } from '@crosspaws/domain/adoption/application';
import type { ATTRIBUTE_FIELDS, ListingDetails } from '@crosspaws/domain/adoption/listing';
import type { Breed } from '../../../portraits/breeds';

interface SeedApplication extends ApplicationDetails {
  applicantId: string;
  answer?: 'accepted' | 'declined';
}

type AttributeField = (typeof ATTRIBUTE_FIELDS)[number];

export interface SeedListing extends Omit<ListingDetails, 'photoUrls' | AttributeField> {
  attributes: Partial<Pick<ListingDetails, AttributeField>>;
  listerId: string;
  breed: Breed;
  applications?: SeedApplication[];
  isAdopted?: boolean;
}

const ANA_HOUSEHOLD = { applicantId: 'ana', homeType: 'house', hasPets: true } as const;

/** Newest first. */
export const SEED_LISTINGS: SeedListing[] = [
  {
    listerId: 'elena',
    name: 'Alfajor',
    breed: 'Mixed breed',
    size: 'medium',
    sex: 'm',
    ageMonths: 5,
    attributes: { neutered: 'no', goodWithChildren: 'yes', goodWithDogs: 'yes' },
    description:
      'Found in a box by the port with his two sisters, who already have homes. Vaccinated, nearly house-trained, and asleep by nine. He should grow to about 18 kg.',
    applications: [
      { ...ANA_HOUSEHOLD, message: 'I work from home, and Biscuit is wonderful with puppies.' },
    ],
  },
  {
    listerId: 'valentina',
    name: 'Brisa',
    breed: 'Greyhound',
    size: 'large',
    sex: 'f',
    ageMonths: 60,
    attributes: {
      neutered: 'yes',
      goodWithChildren: 'yes',
      goodWithCats: 'no',
      goodWithDogs: 'yes',
    },
    description:
      'A retired racer who needs two short walks and one long sofa. Spayed, quiet in a flat and gentle with children. No cats, please.',
  },
  {
    listerId: 'natalia',
    name: 'Pancho',
    breed: 'Dachshund',
    size: 'small',
    sex: 'm',
    ageMonths: 110,
    attributes: { neutered: 'yes', goodWithCats: 'yes' },
    description:
      'His owner has moved into a care home. Pancho likes laps, sunny floors and the radio. Stairs are hard on his back.',
  },
  {
    listerId: 'ana',
    name: 'Nube',
    breed: 'Poodle',
    size: 'small',
    sex: 'f',
    ageMonths: 26,
    attributes: { neutered: 'yes', goodWithDogs: 'yes' },
    description:
      'I have fostered Nube since October. She arrived afraid of everything and now greets the whole street. Spayed, chipped and good with other dogs.',
    applications: [
      {
        applicantId: 'sofia',
        homeType: 'house-with-garden',
        hasPets: true,
        message: 'Simón is ten and misses having company. I am retired, so someone is always home.',
      },
      {
        applicantId: 'emma',
        homeType: 'apartment',
        hasPets: true,
        message:
          'We met Nube on the Rambla and have talked about her ever since. Could we visit on Saturday?',
      },
      {
        applicantId: 'tomas',
        homeType: 'apartment',
        hasPets: true,
        message: 'I travel most weeks, but my neighbour could look in on her.',
        answer: 'declined',
      },
    ],
  },
  {
    listerId: 'hernan',
    name: 'Trueno',
    breed: 'Border Collie',
    size: 'medium',
    sex: 'm',
    ageMonths: 18,
    attributes: { neutered: 'yes', goodWithChildren: 'yes', goodWithDogs: 'yes' },
    description:
      'Born on a sheep farm and not interested in sheep. Learns a trick in an afternoon and needs a runner or a big garden.',
  },
  {
    listerId: 'camila',
    name: 'Menta',
    breed: 'Jack Russell Terrier',
    size: 'small',
    sex: 'f',
    ageMonths: 9,
    attributes: { neutered: 'no', goodWithChildren: 'yes' },
    description:
      'Small, bold and funny. She has had all her vaccinations and is learning to stay home alone.',
  },
  {
    listerId: 'martin',
    name: 'Gaucho',
    breed: 'German Shepherd',
    size: 'large',
    sex: 'm',
    ageMonths: 98,
    attributes: { neutered: 'yes', goodWithDogs: 'no' },
    description:
      'Guarded a workshop that has closed. Calm, loyal and perfect on the lead. He would like to be your only dog.',
    applications: [
      { ...ANA_HOUSEHOLD, message: 'We have room for an older gentleman.', answer: 'declined' },
    ],
  },
  {
    listerId: 'nicolas',
    name: 'Dulce',
    breed: 'Labrador Retriever',
    size: 'large',
    sex: 'f',
    ageMonths: 40,
    attributes: {
      neutered: 'yes',
      goodWithChildren: 'yes',
      goodWithCats: 'yes',
      goodWithDogs: 'yes',
    },
    description:
      'Left guide-dog school for being too fond of unrelated owners. Healthy, spayed and happiest in the water.',
  },
  {
    listerId: 'gabriela',
    name: 'Pepa',
    breed: 'Beagle',
    size: 'medium',
    sex: 'f',
    ageMonths: 50,
    attributes: { neutered: 'yes', goodWithChildren: 'yes', goodWithDogs: 'yes' },
    description: 'Her family moved abroad. Sociable, greedy and used to living with other dogs.',
    applications: [
      {
        ...ANA_HOUSEHOLD,
        message: 'Pepa already knows my two from the park, and they get on well.',
        answer: 'accepted',
      },
    ],
  },
  {
    listerId: 'ana',
    name: 'Tito',
    breed: 'Mixed breed',
    size: 'small',
    sex: 'm',
    ageMonths: 14,
    attributes: { neutered: 'yes', goodWithCats: 'yes' },
    description:
      'Turned up at the bus terminal and followed me home. Neutered, cheerful and fine with cats.',
    applications: [
      {
        applicantId: 'rafael',
        homeType: 'house',
        hasPets: true,
        message: 'Waffle needs someone other than pigeons to play with.',
        answer: 'accepted',
      },
    ],
  },
  {
    listerId: 'ana',
    name: 'Mora',
    breed: 'Mixed breed',
    size: 'medium',
    sex: 'f',
    ageMonths: 32,
    attributes: { neutered: 'yes', goodWithChildren: 'yes' },
    description: 'My first foster dog. Gentle, tidy and fond of car rides.',
    applications: [
      {
        applicantId: 'paula',
        homeType: 'house-with-garden',
        hasPets: true,
        message: 'My parents have a big garden and all day to spend with her.',
        answer: 'accepted',
      },
    ],
    isAdopted: true,
  },
];
