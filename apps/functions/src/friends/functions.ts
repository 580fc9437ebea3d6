import {
  setFriendshipContract,
  setFriendSubscriptionContract,
} from '@crosspaws/domain/friends/friendship';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { setFriendSubscription } from './set-friend-subscription';
import { setFriendship } from './set-friendship';

export function createFriendFunctions(getServices: ServicesProvider) {
  return {
    setFriendship: createCallable(getServices, setFriendshipContract, setFriendship),
    setFriendSubscription: createCallable(
      getServices,
      setFriendSubscriptionContract,
      setFriendSubscription,
    ),
  };
}
