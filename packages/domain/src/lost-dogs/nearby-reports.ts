import { z } from 'zod';
import { HOME_AREA_ERROR_M } from '../account/home-area';
import { FREQUENT_RATE_LIMIT, type Contract } from '../core/contract';
import { idSchema } from '../core/fields';
import { pointSchema } from '../geo/point';
import { LOST_DOG_RADIUS_M } from './lost-report';

export const MAX_REPORT_LIMIT = 400;
/** An alert reaches a home whose rounded `homeArea` is this far away. */
export const HOME_ALERT_RADIUS_M = LOST_DOG_RADIUS_M + HOME_AREA_ERROR_M;

const reportKindSchema = z.enum(['missing', 'reunited', 'found']);

export type ReportKind = z.infer<typeof reportKindSchema>;

const areaSchema = z.strictObject({
  center: pointSchema,
  radiusM: z.number().min(1).max(HOME_ALERT_RADIUS_M),
});

/** The lost reports or found dogs in the tiles that cover `areas`, nearest to a centre first. */
export const listNearbyReportsContract = {
  name: 'listNearbyReports',
  input: z.strictObject({
    kind: reportKindSchema,
    areas: z.array(areaSchema).min(1).max(2),
    limit: z.number().int().min(1).max(MAX_REPORT_LIMIT),
  }),
  output: z.object({ ids: z.array(idSchema) }),
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;
