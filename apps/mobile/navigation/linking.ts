import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './route-params';

const LINKING_OPTIONS: LinkingOptions<RouteParams> = {
  prefixes: ['crosspaws://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { OwnerProfile: 'owners/:ownerId([A-Za-z0-9-]+)' },
  },
};

/** By default the navigator opens only the launch URL, and misses a `linkUrl` from before sign-in. */
export function getLinkingOptions(linkUrl: string | null): LinkingOptions<RouteParams> {
  return linkUrl ? { ...LINKING_OPTIONS, getInitialURL: () => linkUrl } : LINKING_OPTIONS;
}
