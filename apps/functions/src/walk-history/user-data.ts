import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { createOwnedDataHandler } from '../core/user-data';

export const walkHistoryUserData = createOwnedDataHandler(walkRecordCollection);
