import { setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

describeServerWrittenCollection(setUpRulesEnvironment(), {
  path: 'notifications',
  document: { id: 'notification', recipientId: 'ana', actorId: 'bruno' },
  forgeries: [{ recipientId: 'carla' }],
  readerFields: ['recipientId'],
});
