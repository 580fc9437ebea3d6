import { parseCalendarDate, toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { CallableError } from '@crosspaws/domain/core/errors';
import { toDogSummary, type Dog } from '@crosspaws/domain/dogs/dog';
import {
  sitRequestDetailsSchema,
  type SitRequest,
  type SitRequestDetails,
} from '@crosspaws/domain/sit-requests/sit-request';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildSitRequestCreation } from '../../lib/sit-requests/sit-writes';
import { useOptimisticLocation } from '../circles/use-community-location';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

export function useSitRequestEditorViewModel(dogs: Dog[], circleId: string | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const location = useOptimisticLocation();
  const now = useNow();
  const tomorrow = toCalendarDate(addDays(now, 1));

  async function createRequest({ dogId, ...details }: SitRequestDetails) {
    const dog = dogs.find(({ id }) => id === dogId);
    if (!dog) throw new CallableError('dog-not-found');
    const request: SitRequest = {
      ...details,
      ...location,
      id: randomUUID(),
      ownerId: uid,
      dog: toDogSummary(dog),
      status: 'open',
      endAt: addDays(parseCalendarDate(details.toDate), 1).getTime(),
      createdAt: getServerNow(),
    };
    await outbox.submitWrite(buildSitRequestCreation(request));
    navigation.goBack();
    navigation.navigate('SitRequest', { requestId: request.id });
  }

  const { form, control, submitForm } = useZodForm({
    schema: sitRequestDetailsSchema,
    defaultValues: { dogId: dogs[0].id, circleId, fromDate: tomorrow, toDate: tomorrow, note: '' },
    fieldByErrorCode: {
      'start-in-past': 'fromDate',
      'date-too-late': 'toDate',
      'not-a-member': 'circleId',
    },
    onSubmit: createRequest,
  });
  const fromDate = useWatch({ control, name: 'fromDate' });

  useEffect(() => {
    if (form.getValues('toDate') < fromDate) form.setValue('toDate', fromDate);
  }, [form, fromDate]);

  return { control, submitForm, today: toCalendarDate(now), fromDate };
}
