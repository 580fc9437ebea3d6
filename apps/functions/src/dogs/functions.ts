import { deleteDogContract, dogCollection } from '@crosspaws/domain/dogs/dog';
import { createWriteTrigger } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { deleteDog } from './delete-dog';
import { syncDog } from './sync-dog';

export function createDogFunctions(getServices: ServicesProvider) {
  return {
    deleteDog: createCallable(getServices, deleteDogContract, deleteDog),
    syncDog: createWriteTrigger(getServices, dogCollection, syncDog),
  };
}
