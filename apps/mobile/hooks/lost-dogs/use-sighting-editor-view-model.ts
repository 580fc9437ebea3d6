import { getChanges } from '@crosspaws/domain/core/changes';
import { toPoint } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import {
  assertSeenAfterLoss,
  sightingDetailsSchema,
  type SightingDetails,
} from '@crosspaws/domain/lost-dogs/sighting';
import { randomUUID } from 'expo-crypto';
import { buildSightingCreation, buildSightingUpdate } from '../../lib/lost-dogs/sighting-writes';
import { useSessionStore } from '../../stores/session-store';
import { useAppNavigation } from '../core/use-app-navigation';
import { useDefaultTime } from '../core/use-default-time';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useInitialPosition } from '../map/use-initial-position';
import type { NumberedSighting } from './use-sightings';

function toSightingDetails(sighting: NumberedSighting): SightingDetails {
  const { seenAt, note, reporter } = sighting;
  return { point: toPoint(sighting), seenAt, note, photoUrl: reporter?.photoUrl ?? null };
}

/** Creates a sighting when `sighting` is null. */
export function useSightingEditorViewModel(report: LostReport, sighting: NumberedSighting | null) {
  const { uid, outbox } = useSession();
  const navigation = useAppNavigation();
  // A sighting's point is published, so it must not default to the private `homeArea`.
  const defaultPoint = useSessionStore((state) => state.fix) ?? report;
  const now = useNow();
  const { defaultTime, resolveTime } = useDefaultTime();

  async function saveSighting(values: SightingDetails) {
    const details = { ...values, seenAt: resolveTime(values.seenAt) };
    if (details.seenAt !== sighting?.seenAt) assertSeenAfterLoss(details.seenAt, report);
    await outbox.submitWrite(
      sighting
        ? buildSightingUpdate(report, sighting.id, getChanges(toSightingDetails(sighting), details))
        : buildSightingCreation({ ...details, id: randomUUID() }, report, uid),
    );
    navigation.goBack();
  }

  const { form, control, submitForm } = useZodForm({
    schema: sightingDetailsSchema,
    defaultValues: sighting
      ? toSightingDetails(sighting)
      : { point: toPoint(defaultPoint), seenAt: defaultTime, note: '', photoUrl: null },
    fieldByErrorCode: { 'date-in-future': 'seenAt', 'seen-before-loss': 'seenAt' },
    onSubmit: saveSighting,
  });

  useInitialPosition((point) => {
    if (!sighting && !form.getFieldState('point').isDirty) {
      form.resetField('point', { defaultValue: point });
    }
  });

  return { control, submitForm, now };
}
