import {
  listFriendWalksContract,
  listGuestsContract,
  listNearbyGatheringsContract,
} from '@crosspaws/domain/gatherings/agenda';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { listFriendWalks, listNearbyGatherings } from './list-gatherings';
import { listGuests } from './list-guests';

export function createGatheringFunctions(getServices: ServicesProvider) {
  return {
    listNearbyGatherings: createCallable(
      getServices,
      listNearbyGatheringsContract,
      listNearbyGatherings,
    ),
    listFriendWalks: createCallable(getServices, listFriendWalksContract, listFriendWalks),
    listGuests: createCallable(getServices, listGuestsContract, listGuests),
  };
}
