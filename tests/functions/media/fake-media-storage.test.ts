import { describeMediaStorage } from '../../storage/media-storage-contract';
import { createTestContext } from '../../support/server-context';

describeMediaStorage(createTestContext().mediaStorage);
