import { applyChanges, getChanges } from './changes';

const dog = { bio: 'Loves balls', point: { lat: 1, lng: 2 }, temperament: ['friendly', 'calm'] };

describe('getChanges', () => {
  test('omits the fields that are equal by value', () => {
    const values = { ...structuredClone(dog), bio: '' };

    expect(getChanges(dog, values)).toStrictEqual({ bio: '' });
  });

  test('keeps a field that was cleared', () => {
    const changes = getChanges<{ url: string | null }>({ url: 'a.jpg' }, { url: null });

    expect(changes).toEqual({ url: null });
  });

  test('describes a list by its added and removed items', () => {
    expect(getChanges(dog, { ...dog, temperament: ['calm', 'reactive'] })).toEqual({
      temperament: { added: ['reactive'], removed: ['friendly'] },
    });
  });
});

describe('applyChanges', () => {
  const firstEdit = getChanges(dog, { ...dog, temperament: ['calm', 'reactive'] });

  test('merges two edits of one list', () => {
    const secondEdit = getChanges(dog, { ...dog, temperament: ['friendly', 'calm', 'shy'] });

    const { temperament } = applyChanges(applyChanges(dog, firstEdit), secondEdit);

    expect(temperament).toEqual(['calm', 'reactive', 'shy']);
  });

  test('is idempotent', () => {
    const editedDog = applyChanges(dog, firstEdit);

    expect(applyChanges(editedDog, firstEdit)).toEqual(editedDog);
  });

  test('replaces a list that is given whole', () => {
    expect(applyChanges(dog, { temperament: ['shy'] }).temperament).toEqual(['shy']);
  });
});
