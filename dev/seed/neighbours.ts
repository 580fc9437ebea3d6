import { createSeedDog, type SeedOwner } from './seed-owner';

/** Owners in Pocitos, Punta Carretas, Parque Rodó, Cordón and the districts next to them. */
export const NEIGHBOURS: SeedOwner[] = [
  {
    uid: 'diego',
    displayName: 'Diego Fernández',
    home: { lat: -34.9118, lng: -56.1522 },
    dogs: [createSeedDog('Mochi', 'Shiba Inu', 'm', 3, ['shy'], 'Let him come to you first.')],
  },
  {
    uid: 'elena',
    displayName: 'Elena Rodríguez',
    home: { lat: -34.9032, lng: -56.1585 },
    dogs: [
      createSeedDog(
        'Nala',
        'Labrador Retriever',
        'f',
        5,
        ['friendly', 'playful'],
        'Swims all year.',
      ),
    ],
  },
  {
    uid: 'facundo',
    displayName: 'Facundo Suárez',
    home: { lat: -34.9066, lng: -56.1712 },
    dogs: [
      createSeedDog(
        'Rocco',
        'Boxer',
        'm',
        4,
        ['reactive', 'playful'],
        'In training. Please give us room.',
      ),
    ],
  },
  {
    uid: 'gabriela',
    displayName: 'Gabriela Costa',
    home: { lat: -34.9172, lng: -56.1602 },
    dogs: [
      createSeedDog('Pipa', 'Dachshund', 'f', 6, ['calm'], 'Short walks and long naps.'),
      createSeedDog('Otto', 'Dachshund', 'm', 2, ['playful'], 'Believes that he is a Great Dane.'),
    ],
  },
  {
    uid: 'hernan',
    displayName: 'Hernán Cabrera',
    home: { lat: -34.9088, lng: -56.1488 },
    dogs: [
      createSeedDog('Kira', 'Border Collie', 'f', 3, ['playful', 'friendly'], 'Bring a frisbee.'),
    ],
  },
  {
    uid: 'ines',
    displayName: 'Inés Olivera',
    home: { lat: -34.9102, lng: -56.1758 },
    dogs: [
      createSeedDog(
        'Coco',
        'Poodle',
        'f',
        9,
        ['calm', 'friendly'],
        'Knows every café with a water bowl.',
      ),
    ],
  },
  {
    uid: 'joaquin',
    displayName: 'Joaquín Viera',
    home: { lat: -34.9205, lng: -56.1578 },
    dogs: [
      createSeedDog('Milo', 'Beagle', 'm', 2, ['friendly'], 'Follows his nose, and I follow him.'),
    ],
  },
  {
    uid: 'lucia',
    displayName: 'Lucía Acosta',
    home: { lat: -34.9046, lng: -56.1644 },
    dogs: [
      createSeedDog(
        'Canela',
        'Mixed breed',
        'f',
        4,
        ['shy', 'calm'],
        'Adopted last winter. Braver every day.',
      ),
    ],
  },
  {
    uid: 'mateo',
    displayName: 'Mateo Núñez',
    home: { lat: -34.9142, lng: -56.1566 },
    dogs: [
      createSeedDog('Lobo', 'Siberian Husky', 'm', 5, ['playful'], 'Sings along with ambulances.'),
    ],
  },
  {
    uid: 'natalia',
    displayName: 'Natalia Sosa',
    home: { lat: -34.9002, lng: -56.1618 },
    dogs: [
      createSeedDog('Frida', 'French Bulldog', 'f', 3, ['friendly'], 'Snores, even when awake.'),
      createSeedDog('Tango', 'Pug', 'm', 7, ['calm'], 'Will sit for cheese.'),
    ],
  },
  {
    uid: 'oscar',
    displayName: 'Óscar Techera',
    home: { lat: -34.9048, lng: -56.1766 },
    dogs: [
      createSeedDog(
        'Zeus',
        'German Shepherd',
        'm',
        8,
        ['not-with-dogs'],
        'Loves people, but not dogs.',
      ),
    ],
  },
  {
    uid: 'paula',
    displayName: 'Paula Giménez',
    home: { lat: -34.9058, lng: -56.1542 },
    dogs: [
      createSeedDog('Pecas', 'Dalmatian', 'f', 2, ['playful', 'friendly'], 'My running partner.'),
    ],
  },
  {
    uid: 'rafael',
    displayName: 'Rafael Lima',
    home: { lat: -34.9178, lng: -56.1528 },
    dogs: [createSeedDog('Waffle', 'Corgi', 'm', 4, ['friendly'], 'Herds pigeons in the plaza.')],
  },
  {
    uid: 'sofia',
    displayName: 'Sofía Bentancor',
    home: { lat: -34.9082, lng: -56.1668 },
    dogs: [
      createSeedDog('Simón', 'Schnauzer', 'm', 10, ['calm'], 'A little deaf, and very polite.'),
    ],
  },
  {
    uid: 'tomas',
    displayName: 'Tomás Ferreira',
    home: { lat: -34.9026, lng: -56.1462 },
    dogs: [
      createSeedDog('Chispa', 'Jack Russell Terrier', 'f', 1, ['playful'], 'Has never been tired.'),
    ],
  },
  {
    uid: 'valentina',
    displayName: 'Valentina Rossi',
    home: { lat: -34.9148, lng: -56.1628 },
    dogs: [
      createSeedDog(
        'Flecha',
        'Greyhound',
        'f',
        6,
        ['shy', 'calm'],
        'A retired racer who prefers the sofa.',
      ),
      createSeedDog('Toby', 'Mixed breed', 'm', 5, ['friendly'], 'Greets everyone on the block.'),
    ],
  },
  {
    uid: 'martin',
    displayName: 'Martín Duarte',
    home: { lat: -34.9094, lng: -56.1804 },
    dogs: [
      createSeedDog(
        'Cacao',
        'Mixed breed',
        'm',
        11,
        ['calm', 'friendly'],
        'The same route for ten years.',
      ),
    ],
  },
  {
    uid: 'camila',
    displayName: 'Camila Píriz',
    home: { lat: -34.9064, lng: -56.1424 },
    dogs: [
      createSeedDog(
        'Miel',
        'Golden Retriever',
        'f',
        1,
        ['playful', 'friendly'],
        'Still learning to heel.',
      ),
    ],
  },
  {
    uid: 'andres',
    displayName: 'Andrés Machado',
    home: { lat: -34.8968, lng: -56.1652 },
    dogs: [
      createSeedDog(
        'Indio',
        'Mixed breed',
        'm',
        6,
        ['reactive'],
        'Barks on the lead. Wave from afar.',
      ),
    ],
  },
  {
    uid: 'florencia',
    displayName: 'Florencia Vidal',
    home: { lat: -34.9232, lng: -56.1596 },
    dogs: [
      createSeedDog('Lola', 'Pug', 'f', 4, ['friendly', 'calm'], 'Asks to be carried uphill.'),
    ],
  },
  {
    uid: 'nicolas',
    displayName: 'Nicolás Correa',
    home: { lat: -34.9012, lng: -56.1722 },
    dogs: [
      createSeedDog(
        'Bongo',
        'Labrador Retriever',
        'm',
        7,
        ['calm', 'friendly'],
        'Gentle with puppies.',
      ),
      createSeedDog(
        'Uma',
        'Border Collie',
        'f',
        2,
        ['shy'],
        'Warms up after one throw of the ball.',
      ),
    ],
  },
  {
    uid: 'julieta',
    displayName: 'Julieta Ramos',
    home: { lat: -34.9108, lng: -56.1574 },
    dogs: [
      createSeedDog(
        'Yuki',
        'Shiba Inu',
        'f',
        5,
        ['not-with-dogs', 'calm'],
        'Prefers to walk alone.',
      ),
    ],
  },
  {
    uid: 'santiago',
    displayName: 'Santiago Morales',
    home: { lat: -34.8984, lng: -56.1474 },
    dogs: [
      createSeedDog(
        'Rulo',
        'Poodle',
        'm',
        3,
        ['playful'],
        'Knows twelve tricks and shows them all.',
      ),
    ],
  },
  {
    uid: 'emma',
    displayName: 'Emma Larsson',
    home: { lat: -34.9114, lng: -56.1616 },
    dogs: [
      createSeedDog(
        'Olivia',
        'Beagle',
        'f',
        6,
        ['friendly', 'calm'],
        'New in town and making friends.',
      ),
    ],
  },
  {
    uid: 'pablo',
    displayName: 'Pablo Etcheverry',
    home: { lat: -34.9036, lng: -56.1378 },
    dogs: [
      createSeedDog(
        'Mate',
        'Mixed breed',
        'm',
        3,
        ['friendly', 'playful'],
        'On the Rambla every sunset.',
      ),
      createSeedDog('Greta', 'Schnauzer', 'f', 8, ['shy'], 'Stays one step behind Mate.'),
    ],
  },
];
