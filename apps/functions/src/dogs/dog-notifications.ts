import type { Dog } from '@crosspaws/domain/dogs/dog';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { sitRequestCollection } from '@crosspaws/domain/sit-requests/sit-request';
import type { ServerContext } from '../core/context';
import { forEachMatch, queryByField } from '../core/firestore';
import {
  reviseBroadcast,
  reviseNotifications,
  withdrawNotifications,
} from '../notifications/sync-notifications';
import { reviseSitNotifications } from '../sit-requests/sit-notification';
import { readDog } from './dog-queries';

/** For a dog that was renamed or deleted. The removal of its reports and requests withdraws theirs. */
export async function syncDogNotifications(
  context: ServerContext,
  { id: dogId, ownerId }: Dog,
): Promise<void> {
  const dog = await readDog(context.db, { ownerId, dogId });
  const cardTarget = { type: 'vaccination-card', id: dogId } as const;
  if (!dog) return withdrawNotifications(context, { target: cardTarget });

  const changes = { dogName: dog.name };
  await reviseNotifications(context, { target: cardTarget }, changes);
  const reports = queryByField(context.db, lostReportCollection, 'ownerId', ownerId);
  await forEachMatch(reports.where('dog.id', '==', dogId), ({ id }) =>
    reviseBroadcast(context, ownerId, { target: { type: 'lost-report', id } }, changes),
  );
  const requests = queryByField(context.db, sitRequestCollection, 'ownerId', ownerId);
  await forEachMatch(requests.where('dogIds', 'array-contains', dogId), (request) =>
    reviseSitNotifications(context, request),
  );
}
