import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from './route-params';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['crosspaws://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { OwnerProfile: 'owners/:ownerId([A-Za-z0-9-]+)' },
  },
};
