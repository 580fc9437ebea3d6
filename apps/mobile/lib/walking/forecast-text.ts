import type { ForecastDog, MayCrossDog } from '@crosspaws/domain/walking/dog-forecast';
import { i18n } from '../i18n/i18n';
import { formatWalkingTime } from './guidance-text';

const t = i18n.getFixedT(null, 'walking');

/** Null while the dog's motion is unknown. */
export function formatRelation({ relation, meetingS }: ForecastDog): string | null {
  if (!relation) return null;
  const text = t(`relation.${relation}`);
  if (meetingS === null) return text;
  return t('relation.withMeeting', { relation: text, duration: formatWalkingTime(meetingS) });
}

export function formatCrossing({ side, meetingS }: MayCrossDog): string {
  return t('mayCross.details', {
    side: t(`mayCross.${side ?? 'beside'}`),
    duration: formatWalkingTime(meetingS),
  });
}
