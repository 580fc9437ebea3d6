import type { Links } from '@crosspaws/mobile/services/services';

export const EXAMPLE_LINKS: Links = {
  storeUrl: 'https://example.com/store',
  supportEmail: 'support@example.com',
  deletionUrl: 'https://example.com/delete-account',
};
