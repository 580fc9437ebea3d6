import {
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { createScheduledJob, createUpdateTrigger, type DocumentChange } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { deleteAccount, runAccountDeletions } from './delete-account';
import { exportAccountData } from './export-account-data';
import { setHomeArea } from './set-home-area';

function removeAvatarFile(context: ServerContext, change: DocumentChange<Profile>): Promise<void> {
  return removeReplacedMedia(context, profileCollection, change, (profile) => ({
    ownerId: profile.id,
    urls: [profile.avatarUrl],
  }));
}

export function createAccountFunctions(getServices: ServicesProvider) {
  return {
    setHomeArea: createCallable(getServices, setHomeAreaContract, setHomeArea),
    exportAccountData: createCallable(getServices, exportAccountDataContract, exportAccountData),
    deleteAccount: createCallable(getServices, deleteAccountContract, deleteAccount),
    removeAvatarFile: createUpdateTrigger(getServices, profileCollection, removeAvatarFile),
    runAccountDeletions: createScheduledJob(getServices, 'every 1 minutes', runAccountDeletions),
  };
}
