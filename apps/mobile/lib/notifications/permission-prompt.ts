import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { updateCareCardContract } from '@crosspaws/domain/care/care-card';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { reportAbuseContract } from '@crosspaws/domain/moderation/abuse-report';
import { setBlockContract } from '@crosspaws/domain/moderation/block';
import { markNotificationsReadContract } from '@crosspaws/domain/notifications/notification';
import { z } from 'zod';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import type { OutboxEntry } from '../offline/outbox-entry';
import type { Session } from '../offline/session';
import { defineStoredValue } from '../offline/stored-value';
import { promptForNotifications } from './notification-permission';

const FORMAT_VERSION = 1;

/** Every other queued call involves another owner, whose answer arrives as a push. */
const UNANSWERED_CONTRACTS = [
  setHomeAreaContract,
  updateCareCardContract,
  setBlockContract,
  reportAbuseContract,
  markNotificationsReadContract,
];

/** Android reports `undetermined` again after one refusal, so the app remembers that it asked. */
const storedHasPrompted = defineStoredValue('notification-prompt', FORMAT_VERSION, z.boolean());

/** True when a reply or a vaccination reminder follows the write as a push. */
function expectsPush({ write }: OutboxEntry): boolean {
  const { operation, optimisticUpdates, isSilent } = write;
  if (isSilent || operation.type === 'delete') return false;
  if (operation.type === 'call') {
    const isDeletion = optimisticUpdates.at(0)?.type === 'delete';
    return !isDeletion && !UNANSWERED_CONTRACTS.some(({ name }) => name === operation.name);
  }
  return operation.path === vaccinationCollection.path && operation.fields.dueAt !== null;
}

async function promptOnce(session: Session): Promise<void> {
  if (useNotificationPermissionStore.getState().permission !== 'undetermined') return;
  if (await storedHasPrompted.readValue(session)) return;
  await storedHasPrompted.writeValue(session, true);
  await promptForNotifications(session.services);
}

/** Asks for permission when its purpose is evident. Returns the unsubscribe function. */
export function promptWhenPushIsExpected(session: Session): () => void {
  const unsubscribe = session.outbox.store.subscribe(({ sentEntries }) => {
    if (!sentEntries.some(expectsPush)) return;
    unsubscribe();
    promptOnce(session).catch(session.services.errorReporter.report);
  });
  return unsubscribe;
}
