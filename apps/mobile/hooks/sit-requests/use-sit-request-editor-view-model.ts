import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import type { Dog } from '@crosspaws/domain/dogs/dog';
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
import {
  buildSitRequestCreation,
  buildSitRequestUpdate,
  deriveSitFields,
  getSitDetails,
} from '../../lib/sit-requests/sit-writes';
import { useOptimisticLocation } from '../circles/use-community-location';
import { useAppNavigation } from '../core/use-app-navigation';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';

/** Creates a request in `circleId` when `savedRequest` is null. */
export function useSitRequestEditorViewModel(
  dogs: Dog[],
  savedRequest: SitRequest | null,
  circleId: string | null,
) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  const location = useOptimisticLocation();
  const now = useNow();
  const tomorrow = toCalendarDate(addDays(now, 1));

  async function createRequest(details: SitRequestDetails) {
    const request: SitRequest = {
      ...details,
      ...deriveSitFields(details, dogs),
      ...location,
      id: randomUUID(),
      ownerId: uid,
      status: 'open',
      createdAt: getServerNow(),
    };
    await outbox.submitWrite(buildSitRequestCreation(request));
    navigation.goBack();
    navigation.navigate('SitRequest', { requestId: request.id });
  }

  async function updateRequest(request: SitRequest, details: SitRequestDetails) {
    await outbox.submitWrite(buildSitRequestUpdate(request, details, dogs));
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: sitRequestDetailsSchema,
    defaultValues: savedRequest
      ? getSitDetails(savedRequest)
      : { dogIds: [dogs[0].id], circleId, fromDate: tomorrow, toDate: tomorrow, note: '' },
    fieldByErrorCode: {
      'start-in-past': 'fromDate',
      'date-too-late': 'toDate',
      'end-before-start': 'toDate',
      'dog-not-found': 'dogIds',
      'not-a-member': 'circleId',
    },
    onSubmit: (details) =>
      savedRequest ? updateRequest(savedRequest, details) : createRequest(details),
  });
  const fromDate = useWatch({ control, name: 'fromDate' });

  useEffect(() => {
    if (form.getValues('toDate') < fromDate) form.setValue('toDate', fromDate);
  }, [form, fromDate]);

  return { control, submitForm, today: toCalendarDate(now), fromDate };
}
