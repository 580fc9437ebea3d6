import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { pick } from 'es-toolkit';

/** What a data download holds of a gathering that somebody else hosts. */
export function toGuestRecord(gathering: Gathering) {
  return pick(gathering, ['id', 'placeName', 'startAt', 'durationMin']);
}
