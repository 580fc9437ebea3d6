import type { ErrorCode } from '@crosspaws/domain/core/errors';
import type { LegDestination } from '@crosspaws/domain/walking/destination';
import type { Route } from '@crosspaws/domain/walking/route';
import type { Walk } from '@crosspaws/domain/walking/walk';

/** What starts a walk, or a further leg of one. */
export interface WalkPlan extends Partial<Pick<Walk, 'dogs' | 'avoidance' | 'isAvoidingDogs'>> {
  /** Null for "Just walk". */
  destination: LegDestination | null;
  /** Without a route or a `routeErrorCode`, the walk requests its route itself. */
  route?: Route | null;
  routeErrorCode?: ErrorCode | null;
}
