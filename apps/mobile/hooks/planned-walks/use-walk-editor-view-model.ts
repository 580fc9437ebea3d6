import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { difference } from 'es-toolkit/array/difference';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { GATHERING_FIELD_BY_ERROR_CODE } from '../../lib/gatherings/gathering-form';
import {
  createWalkFormSchema,
  getRepeatedWalkDefaults,
  getWalkDefaults,
  type WalkFormValues,
} from '../../lib/planned-walks/planned-walk-form';
import { buildWalkCreation, buildWalkUpdate } from '../../lib/planned-walks/planned-walk-writes';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useFriendIds } from '../friends/use-friend-ids';

export function useWalkEditorViewModel(
  savedWalk: PlannedWalk | null,
  ownDogs: Dog[],
  template: PlannedWalk | null,
) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const friendIds = useFriendIds();
  const [defaultValues] = useState(() =>
    template
      ? getRepeatedWalkDefaults(template, { uid, ownDogs, now })
      : getWalkDefaults(savedWalk, ownDogs, now),
  );

  async function saveWalk(values: WalkFormValues) {
    const walkId = savedWalk?.id ?? randomUUID();
    const write = savedWalk
      ? buildWalkUpdate({ ...savedWalk, dogIds: defaultValues.dogIds }, values)
      : buildWalkCreation({ id: walkId, hostId: uid }, values);
    await outbox.submitWrite(write);
    navigation.goBack();
    if (!savedWalk) navigation.navigate('PlannedWalk', { walkId });
  }

  const { control, submitForm } = useZodForm({
    schema: createWalkFormSchema(savedWalk),
    defaultValues,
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
