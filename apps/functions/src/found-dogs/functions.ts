import {
  closeFoundDogContract,
  createFoundDogContract,
  deleteFoundDogContract,
  updateFoundDogContract,
} from '@crosspaws/domain/found-dogs/found-dog';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { closeFoundDog, deleteFoundDog } from './close-found-dog';
import { createFoundDog, updateFoundDog } from './save-found-dog';

export function createFoundDogFunctions(getServices: ServicesProvider) {
  return {
    createFoundDog: createCallable(getServices, createFoundDogContract, createFoundDog),
    updateFoundDog: createCallable(getServices, updateFoundDogContract, updateFoundDog),
    closeFoundDog: createCallable(getServices, closeFoundDogContract, closeFoundDog),
    deleteFoundDog: createCallable(getServices, deleteFoundDogContract, deleteFoundDog),
  };
}
