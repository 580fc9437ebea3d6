import { getPairId } from '@crosspaws/domain/core/fields';
import { screen } from '@testing-library/react-native';
import type { TestOwner } from '../owners';
import { renderApp, type TestApp } from './render-app';
import { enterText, pressButton } from './user-actions';

/** Resolves once the header shows `otherOwner`'s name. */
export async function openDirectThread(owner: TestOwner, otherOwner: TestOwner): Promise<TestApp> {
  const app = await renderApp({ owner });
  await app.openScreen('Conversation', { conversationId: getPairId(owner.uid, otherOwner.uid) });
  await screen.findByRole('button', { name: otherOwner.displayName });
  return app;
}

export async function composeText(text: string): Promise<void> {
  await enterText('Message', text);
  await pressButton('Send');
}

export async function composePhoto(app: TestApp): Promise<void> {
  app.pickers.supplyPhotos();
  await pressButton('Send a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Send a photo', disabled: false });
}
