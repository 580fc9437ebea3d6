import { savedPlaceCollection, type SavedPlace } from '@crosspaws/domain/saved-places/saved-place';
import { savedPlacesUserData } from '@crosspaws/functions/saved-places/user-data';
import { readDocument } from '../../support/admin';
import { createSavedPlace } from '../../support/fixtures/saved-places';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let ownPlace: SavedPlace;
let otherPlace: SavedPlace;

beforeEach(async () => {
  ownPlace = await createSavedPlace(await createOwner());
  otherPlace = await createSavedPlace(await createOwner());
});

it("exports only the user's places", async () => {
  const data = await savedPlacesUserData.exportData(createTestContext(), ownPlace.ownerId);

  expect(data).toEqual({ savedPlaces: [ownPlace] });
});

it("deletes only the user's places", async () => {
  await savedPlacesUserData.deleteData(createTestContext(), ownPlace.ownerId);

  expect(await readDocument(savedPlaceCollection, ownPlace.id)).toBeUndefined();
  expect(await readDocument(savedPlaceCollection, otherPlace.id)).toEqual(otherPlace);
});
