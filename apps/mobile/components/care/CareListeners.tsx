import { useEffect, useEffectEvent } from 'react';
import { useCareCard, useCaredDogs } from '../../hooks/care/use-care-data';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { getMedicationsQuery, isObsoleteCareKey } from '../../lib/care/care-queries';
import type { CaredDog } from '../../lib/care/cared-dog';
import { listReminders, type DogMedications } from '../../lib/care/reminders';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { LiveLists } from '../offline/LiveLists';

function CareCardListener({ dog }: { dog: CaredDog }) {
  useCareCard(dog);
  return null;
}

/** Removes the persisted care data of a deleted dog, and of one whose sitting has ended. */
function CareCacheCleaner({ dogs }: { dogs: CaredDog[] }) {
  const { persistedCache, services } = useSession();
  const joinedDogIds = dogs.map(({ id }) => id).join();
  const removeObsoleteCopies = useEffectEvent(() => {
    persistedCache
      .removeDocuments((cacheKey) => isObsoleteCareKey(cacheKey, dogs))
      .catch(services.errorReporter.report);
  });

  useEffect(() => removeObsoleteCopies(), [joinedDogIds]);
  return null;
}

function ReminderScheduler({ dogs }: { dogs: DogMedications[] }) {
  const { notifications, errorReporter } = useSession().services;
  const isPermitted = useNotificationPermissionStore((state) => state.permission === 'granted');
  const reminders = listReminders(dogs, useNow());
  // A string, so that the effect runs again only when a reminder changes.
  const remindersJson = JSON.stringify(reminders);
  const scheduleReminders = useEffectEvent(() => {
    notifications.replaceReminders(reminders).catch(errorReporter.report);
  });

  useEffect(() => {
    if (isPermitted) scheduleReminders();
  }, [isPermitted, remindersJson]);
  return null;
}

/** Keeps the persisted care data and the reminders in step with the dogs in the user's care. */
export function CareListeners() {
  const { items: dogs, status } = useCaredDogs();
  if (status !== 'ready') return null;

  return (
    <>
      <CareCacheCleaner dogs={dogs} />
      {dogs.map((dog) => (
        <CareCardListener key={dog.id} dog={dog} />
      ))}
      <LiveLists queries={dogs.map(getMedicationsQuery)}>
        {(lists) =>
          lists.every((list) => list.status !== 'loading') && (
            <ReminderScheduler
              dogs={dogs.map((dog, index) => ({ dog, medications: lists[index].items }))}
            />
          )
        }
      </LiveLists>
    </>
  );
}
