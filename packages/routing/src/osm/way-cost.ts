import type { OsmTags } from './read-extract';

/** A metre on each `highway` costs this much. No factor is under 1, which keeps A* exact. */
const HIGHWAY_COST_FACTORS: Partial<Record<string, number>> = {
  tertiary: 1.1,
  secondary: 1.3,
  primary: 1.4,
  trunk: 1.6,
};

/** The cost of one metre of a way, relative to a footway or a quiet street. */
export function getCostFactor({ highway = '' }: OsmTags): number {
  return HIGHWAY_COST_FACTORS[highway.replace(/_link$/, '')] ?? 1;
}
