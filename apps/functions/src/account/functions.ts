import {
  checkAccountDeletionContract,
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection, type Profile } from '@crosspaws/domain/account/profile';
import { createScheduledJob, createUpdateTrigger, type DocumentChange } from '../core/background';
import { createCallable, createPublicCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { getDocumentRef, getValidData } from '../core/firestore';
import type { ServicesProvider } from '../core/services';
import { removeReplacedMedia } from '../media/document-media';
import { reviseActorName } from '../notifications/sync-notifications';
import { checkAccountDeletion, deleteAccount, runAccountDeletions } from './delete-account';
import { exportAccountData } from './export-account-data';
import { setHomeArea } from './set-home-area';

async function syncProfile(context: ServerContext, change: DocumentChange<Profile>): Promise<void> {
  await removeReplacedMedia(context, profileCollection, change, (profile) => ({
    ownerId: profile.id,
    urls: [profile.avatarUrl],
  }));
  if (change.after?.displayName === change.before?.displayName) return;
  const profile = getValidData(
    await getDocumentRef(context.db, profileCollection, change.id).get(),
  );
  if (profile) await reviseActorName(context, profile.id, profile.displayName);
}

export function createAccountFunctions(getServices: ServicesProvider) {
  return {
    setHomeArea: createCallable(getServices, setHomeAreaContract, setHomeArea),
    exportAccountData: createCallable(getServices, exportAccountDataContract, exportAccountData),
    deleteAccount: createCallable(getServices, deleteAccountContract, deleteAccount),
    checkAccountDeletion: createPublicCallable(
      getServices,
      checkAccountDeletionContract,
      checkAccountDeletion,
    ),
    syncProfile: createUpdateTrigger(getServices, profileCollection, syncProfile),
    runAccountDeletions: createScheduledJob(getServices, 'every 1 minutes', runAccountDeletions),
  };
}
