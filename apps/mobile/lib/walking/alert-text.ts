import type { CloseDog, Direction } from '@crosspaws/domain/walking/proximity';
import { i18n } from '../i18n/i18n';
import { formatPrimaryTemperament } from '../presence/temperament-text';

const MAX_NAMED_DOG_COUNT = 3;

/** An offered detour, one just taken, the route itself, or else advice for a dog in that direction. */
export type WayOut = 'detour' | 'new-route' | 'route' | Direction;

export interface AlertText {
  title: string;
  body: string;
}

function formatTemperament(dog: CloseDog): string {
  return formatPrimaryTemperament(dog) ?? i18n.t('alert.noTemperament', { ns: 'proximity' });
}

function formatDogs(dogs: CloseDog[]): AlertText {
  const t = i18n.getFixedT(null, 'proximity');
  if (dogs.length === 1) {
    const [dog] = dogs;
    return {
      title: t(`alert.title.${dog.direction}`, { name: dog.name }),
      body: `${formatTemperament(dog)}.`,
    };
  }
  const sentences: string[] = dogs.slice(0, MAX_NAMED_DOG_COUNT).map((dog) =>
    t(`alert.groupMember.${dog.direction}`, {
      name: dog.name,
      temperament: formatTemperament(dog),
    }),
  );
  const unnamedCount = dogs.length - sentences.length;
  if (unnamedCount > 0) sentences.push(t('alert.groupRest', { dogCount: unnamedCount }));
  return { title: t('alert.groupTitle', { dogCount: dogs.length }), body: sentences.join(' ') };
}

/** Gives no distance: a shared point is 30–80 m from its dog. */
export function formatProximityAlert(dogs: CloseDog[], wayOut: WayOut | null): AlertText {
  const { title, body } = formatDogs(dogs);
  if (!wayOut) return { title, body };
  return { title, body: `${body} ${i18n.t(`alert.wayOut.${wayOut}`, { ns: 'proximity' })}` };
}
