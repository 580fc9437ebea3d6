import { setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

describeServerWrittenCollection(setUpRulesEnvironment(), {
  path: 'reportReceipts',
  document: { id: 'report', reporterId: 'ana', ownerId: 'bruno', documentId: 'post' },
  forgeries: [{ documentId: 'another-post' }],
  readerFields: ['reporterId'],
});
