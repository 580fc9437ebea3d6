import { saveCircleContract, transferCircleContract } from '@crosspaws/domain/circles/circle';
import { setCircleMembershipContract } from '@crosspaws/domain/circles/membership';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { saveCircle } from './save-circle';
import { setCircleMembership } from './set-membership';
import { transferCircle } from './transfer-circle';

export function createCircleFunctions(getServices: ServicesProvider) {
  return {
    saveCircle: createCallable(getServices, saveCircleContract, saveCircle),
    setCircleMembership: createCallable(
      getServices,
      setCircleMembershipContract,
      setCircleMembership,
    ),
    transferCircle: createCallable(getServices, transferCircleContract, transferCircle),
  };
}
