import {
  circleDetailsSchema,
  type Circle,
  type CircleDetails,
} from '@crosspaws/domain/circles/circle';
import { randomUUID } from 'expo-crypto';
import { buildCircleCreation, buildCircleUpdate } from '../../lib/circles/circle-writes';
import { getServerNow } from '../../lib/clock/server-clock';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useOptimisticLocation } from './use-community-location';

export function useCircleEditorViewModel(circle: Circle | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const location = useOptimisticLocation();

  async function saveCircle(details: CircleDetails) {
    const circleId = circle?.id ?? randomUUID();
    const write = circle
      ? buildCircleUpdate(circle, details)
      : buildCircleCreation({
          ...details,
          ...location,
          id: circleId,
          adminId: uid,
          memberCount: 1,
          createdAt: getServerNow(),
        });
    await outbox.submitWrite(write);
    navigation.goBack();
    if (!circle) navigation.navigate('Circle', { circleId });
  }

  return useZodForm({
    schema: circleDetailsSchema,
    defaultValues: circle ?? { name: '', description: '' },
    onSubmit: saveCircle,
  });
}
