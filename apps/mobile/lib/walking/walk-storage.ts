import { alertLevelSchema, alertRecordSchema } from '@crosspaws/domain/walking/alert-policy';
import { getRouteContract } from '@crosspaws/domain/walking/route';
import { walkSchema } from '@crosspaws/domain/walking/walk';
import { z } from 'zod';
import { resetActiveWalk, useActiveWalkStore } from '../../stores/active-walk-store';
import { useAlertStore } from '../../stores/alert-store';
import { useWalkHistoryStore, walkHistoryStateSchema } from '../../stores/walk-history-store';
import { migrateStoredWalk } from '../migrations/version-2/stored-walk';
import { defineStoredValue } from '../offline/stored-value';
import type { UserContext } from '../offline/user-context';

const FORMAT_VERSION = 2;

const storedWalk = defineStoredValue(
  'walk',
  FORMAT_VERSION,
  z.object({
    walk: walkSchema.nullable(),
    route: getRouteContract.output.nullable(),
    alerts: z.object({ level: alertLevelSchema, history: z.array(alertRecordSchema) }),
    history: walkHistoryStateSchema.optional(),
  }),
  { 1: migrateStoredWalk },
);

export async function saveWalk(context: UserContext): Promise<void> {
  const { uid, walk, route } = useActiveWalkStore.getState();
  if (uid !== context.uid) return;
  useActiveWalkStore.setState({ savedAt: Date.now() });
  await storedWalk.writeValue(context, {
    walk,
    route,
    alerts: useAlertStore.getState(),
    history: useWalkHistoryStore.getState(),
  });
}

/** Loads the user's stored walk, unless this process already has. */
export async function restoreWalk(context: UserContext): Promise<void> {
  const isRestored = () => useActiveWalkStore.getState().uid === context.uid;
  if (isRestored()) return;
  resetActiveWalk();
  const storedState = await storedWalk.readValue(context);
  if (isRestored()) return;
  const { walk = null, route = null, alerts = useAlertStore.getInitialState() } = storedState ?? {};
  useAlertStore.setState(alerts);
  useWalkHistoryStore.setState(storedState?.history ?? useWalkHistoryStore.getInitialState());
  resetActiveWalk({ walk, route, uid: context.uid, signalAt: Date.now() });
}
