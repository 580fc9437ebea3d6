import {
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { deleteAccount, runAccountDeletions } from './delete-account';
import { exportAccountData } from './export-account-data';
import { setHomeArea } from './set-home-area';

export function createAccountFunctions(getServices: ServicesProvider) {
  return {
    setHomeArea: createCallable(getServices, setHomeAreaContract, setHomeArea),
    exportAccountData: createCallable(getServices, exportAccountDataContract, exportAccountData),
    deleteAccount: createCallable(getServices, deleteAccountContract, deleteAccount),
    runAccountDeletions: createScheduledJob(getServices, 'every 1 minutes', runAccountDeletions),
  };
}
