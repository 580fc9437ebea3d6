import { setUpRulesEnvironment } from '../support/rules';
import { describeServerWrittenCollection } from './server-written-collection';

const rules = setUpRulesEnvironment();

describeServerWrittenCollection(rules, {
  path: 'lostReports',
  document: { id: 'report', ownerId: 'ana', status: 'missing' },
  forgeries: [{ status: 'reunited' }, { ownerId: 'carla' }],
});

describeServerWrittenCollection(rules, {
  path: 'sightings',
  document: { id: 'sighting', reportId: 'report' },
  forgeries: [{ lat: 0 }],
});

describeServerWrittenCollection(rules, {
  path: 'sightingReporters',
  document: { id: 'sighting', reportId: 'report', ownerId: 'ana', reporterId: 'bruno' },
  forgeries: [{ ownerId: 'carla' }],
  readerFields: ['ownerId', 'reporterId'],
});
