import { submitApplicationContract } from '@crosspaws/domain/adoption/application';
import { createListingContract } from '@crosspaws/domain/adoption/listing';
import { sendMessageContract } from '@crosspaws/domain/chat/message';
import { createCircleContract } from '@crosspaws/domain/circles/circle';
import { setCircleMembershipContract } from '@crosspaws/domain/circles/membership';
import { createEventContract, setEventAttendanceContract } from '@crosspaws/domain/events/event';
import { setFriendshipContract } from '@crosspaws/domain/friends/friendship';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { createLostReportContract } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  createPlannedWalkContract,
  setWalkParticipationContract,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { createPostContract } from '@crosspaws/domain/posts/post';
import { submitSitOfferContract } from '@crosspaws/domain/sit-requests/sit-offer';
import { createSitRequestContract } from '@crosspaws/domain/sit-requests/sit-request';
import { z } from 'zod';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import type { OutboxEntry } from '../offline/outbox-entry';
import type { Session } from '../offline/session';
import { defineStoredValue } from '../offline/stored-value';
import { promptForNotifications } from './notification-permission';

const FORMAT_VERSION = 1;

/** The calls after which the user waits to hear from another owner. */
const CONTACT_CONTRACTS = [
  setFriendshipContract,
  sendMessageContract,
  createPlannedWalkContract,
  setWalkParticipationContract,
  createEventContract,
  setEventAttendanceContract,
  createCircleContract,
  setCircleMembershipContract,
  createPostContract,
  createLostReportContract,
  createSitRequestContract,
  submitSitOfferContract,
  createListingContract,
  submitApplicationContract,
];

/** Android reports `undetermined` again after one refusal, so the app remembers that it asked. */
const storedHasPrompted = defineStoredValue('notification-prompt', FORMAT_VERSION, z.boolean());

/** True when a reply or a vaccination reminder follows the write as a push. */
function expectsPush({ write: { operation } }: OutboxEntry): boolean {
  if (operation.type === 'delete') return false;
  if (operation.type === 'call') {
    return CONTACT_CONTRACTS.some(({ name }) => name === operation.name);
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
