import {
  createCircleContract,
  transferCircleContract,
  updateCircleContract,
} from '@crosspaws/domain/circles/circle';
import { setCircleMembershipContract } from '@crosspaws/domain/circles/membership';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { createCircle, updateCircle } from './save-circle';
import { setCircleMembership } from './set-membership';
import { transferCircle } from './transfer-circle';

export function createCircleFunctions(getServices: ServicesProvider) {
  return {
    createCircle: createCallable(getServices, createCircleContract, createCircle),
    updateCircle: createCallable(getServices, updateCircleContract, updateCircle),
    setCircleMembership: createCallable(
      getServices,
      setCircleMembershipContract,
      setCircleMembership,
    ),
    transferCircle: createCallable(getServices, transferCircleContract, transferCircle),
  };
}
