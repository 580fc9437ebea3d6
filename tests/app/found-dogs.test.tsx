import { foundDogCollection } from '@crosspaws/domain/found-dogs/found-dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAdminDb, readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { chooseOption, pressButton } from '../support/app/user-actions';
import { createFoundDog } from '../support/fixtures/found-dogs';
import { createLostReport } from '../support/fixtures/lost-dogs';
import { createBlock, createDog, createOwner, type TestOwner } from '../support/owners';

let owner: TestOwner;
let finder: TestOwner;

beforeEach(async () => {
  owner = await createOwner();
  finder = await createOwner({ displayName: 'Bruno', home: movePoint(owner.home, 900, 90) });
});

function waitForStoredPosts(expectedPosts: object[]) {
  return waitFor(async () => {
    const foundDogs = queryByField(getAdminDb(), foundDogCollection, 'finderId', finder.uid);
    expect(listData(await foundDogs.get())).toMatchObject(expectedPosts);
  });
}

async function openOwnPost() {
  const { id: foundDogId } = await createFoundDog(finder);
  const app = await renderApp({ owner: finder });
  await app.openScreen('FoundDog', { foundDogId });
  return app;
}

test('a stray is found and returned', async () => {
  const finderApp = await renderApp({ owner: finder, position: finder.home });
  await finderApp.openScreen('LostDogs');
  await pressButton('I found a dog');
  await pressButton('Post the dog you found');
  finderApp.pickers.supplyPhotos();
  await pressButton(/Add photo/);
  await pressButton('Choose from library');
  await chooseOption('With me');
  await chooseOption('Small');
  await pressButton('Post');
  await waitForStoredPosts([{ photoUrl: expect.stringMatching(/^http/) }]);

  await createDog(owner, { name: 'Pepper' });
  const ownerApp = await renderApp({ owner, position: owner.home, isSecondPhone: true });
  await ownerApp.openScreen('LostDogs');
  await pressButton('I lost my dog');
  await pressButton('Post');
  await screen.findByText('Found nearby. Is this Pepper?');
  await pressButton(/Small dog/);
  await pressButton('Message the finder');
  await userEvent.paste(await screen.findByPlaceholderText('Message'), 'That is my Pepper!');
  await pressButton('Send');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Mark reunited');
  await ownerApp.dialogs.confirm();
  await screen.findByText('Pepper is back home');

  await finderApp.restartApp();
  await finderApp.openScreen('Tabs', { screen: 'Chats' });
  await screen.findByText(/That is my Pepper!/);
  await finderApp.openScreen('LostDogs');
  await pressButton(/Small dog/);
  await pressButton('Mark returned');
  await finderApp.dialogs.confirm();

  expect(await screen.findByText('This dog is back with their owner')).toBeOnTheScreen();
  await waitForStoredPosts([{ status: 'returned' }]);
});

test('choosing a missing dog reports a sighting of it', async () => {
  const report = await createLostReport(owner);
  const app = await renderApp({ owner: finder, position: finder.home });
  await app.openScreen('MissingDogPicker');

  await pressButton(/^Pepper,/);
  await pressButton('Send');

  await waitFor(async () => {
    expect(await readDocument(lostReportCollection, report.id)).toMatchObject({ sightingCount: 1 });
  });
});

test('a finder corrects their post', async () => {
  await openOwnPost();

  await pressButton('Edit post');
  await chooseOption('Still loose');
  await pressButton('Save');

  await waitForStoredPosts([{ custody: 'loose' }]);
});

test('an untouched form closes without a confirmation', async () => {
  const app = await renderApp({ owner: finder, position: finder.home });
  await app.openScreen('FoundDogEditor', {});
  await screen.findByText('With me');

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('With me')).not.toBeOnTheScreen());
});

test('a finder deletes their post', async () => {
  const app = await openOwnPost();

  await pressButton('More options');
  await pressButton('Delete post');
  await app.dialogs.confirm();

  await waitForStoredPosts([]);
});

test("a block hides the finder's post", async () => {
  const { description } = await createFoundDog(finder);
  const app = await renderApp({ owner, position: owner.home });
  await app.openScreen('LostDogs');
  await screen.findByText(description);

  await createBlock(owner, finder);

  await waitFor(() => expect(screen.queryByText(description)).not.toBeOnTheScreen());
});
