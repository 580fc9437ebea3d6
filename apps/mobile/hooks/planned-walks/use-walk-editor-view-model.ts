import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { difference } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { GATHERING_FIELD_BY_ERROR_CODE } from '../../lib/gatherings/gathering-form';
import {
  createWalkFormSchema,
  getWalkDefaults,
  type WalkFormValues,
} from '../../lib/planned-walks/planned-walk-form';
import { buildWalkSave } from '../../lib/planned-walks/planned-walk-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useFriendIds } from '../friends/use-friend-ids';

export function useWalkEditorViewModel(savedWalk: PlannedWalk | null, ownDogs: Dog[]) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const friendIds = useFriendIds();

  async function saveWalk(values: WalkFormValues) {
    const walkId = savedWalk?.id ?? randomUUID();
    await outbox.submitWrite(buildWalkSave({ id: walkId, hostId: uid }, values, savedWalk));
    navigation.goBack();
    if (!savedWalk) navigation.navigate('PlannedWalk', { walkId });
  }

  const { control, submitForm } = useZodForm({
    schema: createWalkFormSchema(savedWalk),
    defaultValues: getWalkDefaults(savedWalk, ownDogs, now),
    fieldByErrorCode: GATHERING_FIELD_BY_ERROR_CODE,
    onSubmit: saveWalk,
  });
  const visibility = useWatch({ control, name: 'visibility' });
  const nonFriendIds = difference(savedWalk?.participantIds ?? [], [uid, ...friendIds]);

  return {
    control,
    submitForm,
    visibility,
    removedParticipantCount: visibility === 'public' ? 0 : nonFriendIds.length,
  };
}
