import { setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

describeServerWrittenCollection(setUpRulesEnvironment(), {
  path: 'events',
  document: { id: 'picnic', hostId: 'ana', status: 'full', attendeeIds: ['bruno'] },
  forgeries: [{ attendeeIds: ['bruno', 'carla'] }, { status: 'open' }, { hostId: 'carla' }],
});
