import { z } from 'zod';
import { defineStoredValue } from '../offline/stored-value';

/** True once the user has read the explanation that precedes their first walk. */
export const introReadFlag = defineStoredValue('walk-intro', 1, z.boolean());
