import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { setHomeArea } from './set-home-area';

export function createAccountFunctions(getServices: ServicesProvider) {
  return {
    setHomeArea: createCallable(getServices, setHomeAreaContract, setHomeArea),
  };
}
