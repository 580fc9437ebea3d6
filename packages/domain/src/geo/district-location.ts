import { z } from 'zod';
import { locatedSchema } from './tiles';

/** The centre and name of the author's district: the only location of community content. */
export const districtLocationSchema = locatedSchema.extend({ districtName: z.string().nullable() });

export type DistrictLocation = z.infer<typeof districtLocationSchema>;
