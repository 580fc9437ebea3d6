import { z } from 'zod';
import { defineStoredValue } from '../offline/stored-value';

/** True once the user has dismissed the explanation on their first walk. */
export const introReadFlag = defineStoredValue('walk-intro', 1, z.boolean());
