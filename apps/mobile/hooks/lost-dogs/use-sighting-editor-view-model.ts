import { toPoint } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { sightingDetailsSchema, type SightingDetails } from '@crosspaws/domain/lost-dogs/sighting';
import { randomUUID } from 'expo-crypto';
import { buildSightingCreation } from '../../lib/lost-dogs/lost-dog-writes';
import { useSessionStore } from '../../stores/session-store';
import { useAppNavigation } from '../core/use-app-navigation';
import { useDefaultTime } from '../core/use-default-time';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useInitialPosition } from '../map/use-initial-position';

export function useSightingEditorViewModel(report: LostReport) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  // A sighting's point is published exactly, so it must not default to the private `homeArea`.
  const defaultPoint = useSessionStore((state) => state.fix) ?? report;
  const now = useNow();
  const { defaultTime, resolveTime } = useDefaultTime();

  async function sendSighting(details: SightingDetails) {
    const sighting = { ...details, id: randomUUID(), seenAt: resolveTime(details.seenAt) };
    await outbox.submitWrite(buildSightingCreation(sighting, report, uid));
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: sightingDetailsSchema,
    defaultValues: { point: toPoint(defaultPoint), seenAt: defaultTime, note: '', photoUrl: null },
    fieldByErrorCode: { 'date-in-future': 'seenAt' },
    onSubmit: sendSighting,
  });

  useInitialPosition((point) => {
    if (!form.getFieldState('point').isDirty) form.resetField('point', { defaultValue: point });
  });

  return { control, submitForm, now };
}
