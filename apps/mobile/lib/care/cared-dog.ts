import type { CareGrant } from '@crosspaws/domain/care/care-grant';
import type { DogSummary } from '@crosspaws/domain/dogs/dog';

/** One of the user's own dogs, or with `grant` one whose sitter they are. */
export interface CaredDog extends DogSummary {
  ownerId: string;
  grant?: CareGrant;
}

/** A sitter reads the schedule from acceptance, but has the dog only on the sitting's days. */
export function isInCareOn({ grant }: CaredDog, date: string): boolean {
  return grant?.sittings.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate) ?? true;
}
