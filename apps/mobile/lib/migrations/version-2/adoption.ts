import { createListingContract, UNKNOWN_ATTRIBUTES } from '@crosspaws/domain/adoption/listing';
import { z } from 'zod';
import type { Write } from '../../offline/write';

/** Must follow `splitSave`. A version 1 edit needs no step, because it names no attribute. */
export function addListingAttributes(write: Write): Write {
  const { operation } = write;
  if (operation.type !== 'call' || operation.name !== createListingContract.name) return write;

  const input = { ...UNKNOWN_ATTRIBUTES, ...z.looseObject({}).parse(operation.input) };
  const optimisticUpdates = write.optimisticUpdates.map((update) =>
    update.type === 'create'
      ? { ...update, fields: { ...UNKNOWN_ATTRIBUTES, ageEditedAt: null, ...update.fields } }
      : update,
  );
  return { ...write, operation: { ...operation, input }, optimisticUpdates };
}
