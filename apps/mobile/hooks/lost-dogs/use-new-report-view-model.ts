import { CallableError } from '@crosspaws/domain/core/errors';
import type { Dog } from '@crosspaws/domain/dogs/dog';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { lostReportDetailsSchema, toLostDog } from '@crosspaws/domain/lost-dogs/lost-report';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildDogCreation } from '../../lib/dogs/dog-writes';
import { buildReportCreation } from '../../lib/lost-dogs/lost-dog-writes';
import {
  reportFormSchema,
  type NewDogDetails,
  type ReportFormValues,
} from '../../lib/lost-dogs/report-form';
import { useSessionStore } from '../../stores/session-store';
import { useAppNavigation } from '../core/use-app-navigation';
import { useDefaultTime } from '../core/use-default-time';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useInitialPosition } from '../map/use-initial-position';

/** Without a `defaultDogId`, the form starts with the fields of a new dog. */
export function useNewReportViewModel(
  dogs: Dog[],
  defaultDogId: string | undefined,
  defaultPoint: Point | undefined,
) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const fix = useSessionStore((state) => state.fix);
  const initialPoint = defaultPoint ?? fix;
  const { defaultTime, resolveTime } = useDefaultTime();

  const { form, control, submitForm } = useZodForm({
    schema: reportFormSchema,
    defaultValues: {
      isNewDog: !defaultDogId,
      dogId: defaultDogId ?? '',
      newDog: { name: '', photoUrl: null, size: undefined, sex: undefined },
      lastSeenPoint: initialPoint ? toPoint(initialPoint) : undefined,
      lastSeenAt: defaultTime,
      description: '',
      isChatEnabled: true,
    },
    fieldByErrorCode: { 'date-in-future': 'lastSeenAt', 'already-reported-lost': 'dogId' },
    onSubmit: (values): Promise<void> => postReport(values),
  });
  const isNewDog = useWatch({ control, name: 'isNewDog' });

  useInitialPosition((point) => {
    if (!defaultPoint && !form.getFieldState('lastSeenPoint').isDirty) {
      form.resetField('lastSeenPoint', { defaultValue: point });
    }
  });

  function setIsNewDog(value: boolean) {
    form.setValue('isNewDog', value);
    form.clearErrors();
  }

  /** Selects the saved dog, so that posting again after a rejected report adds no second one. */
  async function saveNewDog(details: NewDogDetails): Promise<Dog> {
    const dog = {
      ...details,
      id: randomUUID(),
      ownerId: uid,
      createdAt: getServerNow(),
      breed: '',
      birthDate: null,
      temperament: [],
      bio: '',
    };
    await outbox.submitWrite(buildDogCreation(dog));
    form.setValue('dogId', dog.id);
    setIsNewDog(false);
    return dog;
  }

  async function postReport(values: ReportFormValues): Promise<void> {
    const details = lostReportDetailsSchema.parse(values);
    const dog = values.isNewDog
      ? await saveNewDog(values.newDog)
      : dogs.find(({ id }) => id === values.dogId);
    if (!dog) throw new CallableError('dog-not-found');
    const report = {
      id: randomUUID(),
      ownerId: uid,
      dog: toLostDog(dog),
      createdAt: getServerNow(),
    };
    const lastSeenAt = resolveTime(details.lastSeenAt);
    await outbox.submitWrite(buildReportCreation(report, { ...details, lastSeenAt }));
    navigation.replace('LostReport', { reportId: report.id });
  }

  return { form, control, submitForm, isNewDog, setIsNewDog };
}
