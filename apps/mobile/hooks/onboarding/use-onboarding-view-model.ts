import { displayNameSchema } from '@crosspaws/domain/account/profile';
import type { Point } from '@crosspaws/domain/geo/point';
import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { getSettingsQuery } from '../../lib/account/account-queries';
import {
  buildHomeAreaUpdate,
  buildProfileCreation,
  buildProfileUpdate,
  buildSettingsCreation,
} from '../../lib/account/account-writes';
import { getServerNow } from '../../lib/clock/server-clock';
import type { Outbox } from '../../lib/offline/outbox';
import type { OutboxState } from '../../lib/offline/entry-store';
import type { OutboxEntry } from '../../lib/offline/outbox-entry';
import type { Write } from '../../lib/offline/write';
import { useSessionStore } from '../../stores/session-store';
import { useProfile } from '../account/use-profile';
import { useAction } from '../core/use-action';
import { useHardwareBack } from '../core/use-hardware-back';
import { useLiveDocument } from '../core/use-live-document';
import { useSession } from '../core/use-session';
import { useZodForm } from '../core/use-zod-form';
import { useLocateUser } from '../map/use-locate-user';

const nameFormSchema = z.object({ displayName: displayNameSchema });

function listFailedEntries({ entries }: OutboxState): OutboxEntry[] {
  return entries.filter(({ errorCode }) => errorCode !== null);
}

/** Each write depends on the earlier ones, and onboarding cannot open the outbox screen. */
async function retryFailedWrites(outbox: Outbox): Promise<void> {
  for (const entry of listFailedEntries(outbox.store.getState())) await outbox.retryEntry(entry);
}

async function submitAfterRetry(outbox: Outbox, write: Write): Promise<void> {
  await retryFailedWrites(outbox);
  await outbox.submitWrite(write);
}

export function useOnboardingViewModel() {
  const { uid, outbox } = useSession();
  const { runAction, isRunning } = useAction();
  const { locateUser, isLocating } = useLocateUser({ offersSettings: false });
  const { document: profile } = useProfile(uid);
  const { document: settings } = useLiveDocument(getSettingsQuery(uid));
  const fix = useSessionStore((state) => state.fix);
  const [step, setStep] = useState<'name' | 'location' | 'home' | 'dog'>('name');
  const writeErrorCode = useStore(
    outbox.store,
    (state) => listFailedEntries(state).at(0)?.errorCode,
  );

  async function saveName({ displayName }: z.infer<typeof nameFormSchema>) {
    const profileWrite = profile
      ? buildProfileUpdate(profile, { displayName })
      : buildProfileCreation(uid, displayName, getServerNow());
    await submitAfterRetry(outbox, profileWrite);
    if (!settings) await outbox.submitWrite(buildSettingsCreation(uid, getServerNow()));
    setStep('location');
  }

  async function requestLocation() {
    await locateUser();
    setStep('home');
  }

  function leaveHomeStep() {
    setStep('location');
  }

  useHardwareBack(leaveHomeStep, step === 'home');

  async function saveHome(selectedPoint: Point) {
    const isSaved = await runAction(() =>
      submitAfterRetry(outbox, buildHomeAreaUpdate(selectedPoint)),
    );
    if (isSaved) setStep('dog');
  }

  const nameForm = useZodForm({
    schema: nameFormSchema,
    defaultValues: { displayName: profile?.displayName ?? '' },
    onSubmit: saveName,
  });

  return {
    step,
    nameForm,
    fix,
    isRunning,
    isLocating,
    requestLocation,
    leaveHomeStep,
    saveHome,
    writeErrorCode,
    retryWrites: () => runAction(() => retryFailedWrites(outbox)),
  };
}
