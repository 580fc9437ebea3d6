import { getChanges } from '@crosspaws/domain/core/changes';
import {
  foundDogDetailsSchema,
  type FoundDog,
  type FoundDogDetails,
} from '@crosspaws/domain/found-dogs/found-dog';
import { toPoint } from '@crosspaws/domain/geo/point';
import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildFoundDogCreation, buildFoundDogUpdate } from '../../lib/found-dogs/found-dog-writes';
import { useSessionStore } from '../../stores/session-store';
import { useAppNavigation } from '../core/use-app-navigation';
import { useDefaultTime } from '../core/use-default-time';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useInitialPosition } from '../map/use-initial-position';

/** Creates a post when `foundDog` is null. */
export function useFoundDogEditorViewModel(foundDog: FoundDog | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const fix = useSessionStore((state) => state.fix);
  const { defaultTime, resolveTime } = useDefaultTime();
  const savedDetails = foundDog && { ...foundDog, point: toPoint(foundDog) };

  async function saveFoundDog(details: FoundDogDetails) {
    if (savedDetails) {
      await outbox.submitWrite(
        buildFoundDogUpdate(savedDetails.id, getChanges(savedDetails, details)),
      );
      navigation.goBack();
      return;
    }
    const identity = { id: randomUUID(), finderId: uid, createdAt: getServerNow() };
    const foundAt = resolveTime(details.foundAt);
    await outbox.submitWrite(buildFoundDogCreation(identity, { ...details, foundAt }));
    navigation.replace('FoundDog', { foundDogId: identity.id });
  }

  const { form, control, submitForm } = useZodForm({
    schema: foundDogDetailsSchema,
    defaultValues: savedDetails ?? {
      photoUrl: null,
      custody: undefined,
      size: undefined,
      point: fix ? toPoint(fix) : undefined,
      foundAt: defaultTime,
      description: '',
    },
    fieldByErrorCode: { 'date-in-future': 'foundAt' },
    onSubmit: saveFoundDog,
  });

  useInitialPosition((point) => {
    if (!foundDog && !form.getFieldState('point').isDirty) {
      form.resetField('point', { defaultValue: point });
    }
  });

  return { control, submitForm };
}
