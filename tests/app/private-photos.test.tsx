import { getPairId } from '@crosspaws/domain/core/fields';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { sendPhoto } from '../support/fixtures/chat';
import { createOwner } from '../support/owners';

test("shows a received chat photo from the phone's own copy", async () => {
  const [sender, owner] = await Promise.all([createOwner(), createOwner()]);
  const conversationId = getPairId(sender.uid, owner.uid);
  await sendPhoto(sender, conversationId, 'private-photo');
  const app = await renderApp({ owner });
  await app.openScreen('Conversation', { conversationId });

  await pressButton(/photo from/i);

  await waitFor(() =>
    expect(screen.getByLabelText('Photo 1 of 1')).toHaveProp('source', [
      { uri: expect.stringContaining('file:///cache/media/') },
    ]),
  );
});
