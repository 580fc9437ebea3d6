import { setFriendshipContract } from '@crosspaws/domain/friends/friendship';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { setFriendship } from './set-friendship';

export function createFriendFunctions(getServices: ServicesProvider) {
  return { setFriendship: createCallable(getServices, setFriendshipContract, setFriendship) };
}
