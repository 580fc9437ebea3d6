import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../../services/services';
import { createPersistedCache } from '../persisted-cache';
import { createSharedFeeds } from '../shared-feeds';

const UID = 'ana';

/** For a test that mocks `listenToQuery`, the only user of the other services. */
export function createTestFeeds() {
  const errorReporter: Services['errorReporter'] = { report: jest.fn() };
  const queryCache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const feeds = createSharedFeeds({
    uid: UID,
    services: { errorReporter } as Services,
    queryCache,
    persistedCache: createPersistedCache(UID, errorReporter),
  });
  return { feeds, queryCache };
}
