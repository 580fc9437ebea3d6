import type { HealthRecord } from '@crosspaws/domain/health/health-record';
import { renderHook } from '@testing-library/react-native';
import { buildDog } from '../../../../tests/support/documents';
import { buildHealthRecord } from '../../../../tests/support/dog-records';
import type { ListQuery } from '../../lib/firebase/live-query';
import { evaluateQuery } from '../../lib/offline/evaluate-query';
import { useHealthRecords } from './use-health-data';

jest.mock('../../lib/firebase/read-documents', () => ({}));
jest.mock('../core/use-session', () => ({ useSession: () => ({ uid: 'owner' }) }));
jest.mock('../core/use-listener', () => ({
  useListener: (query: ListQuery<HealthRecord> | null) => mockRunQuery(query),
}));

const dog = buildDog('owner');
const STORED_RECORDS = [
  buildHealthRecord(dog, { kind: 'weight', weightKg: 12.5, date: '2020-01-01' }),
  buildHealthRecord(dog, { kind: 'visit', date: '2020-01-01' }),
  ...Array.from({ length: 300 }, () =>
    buildHealthRecord(dog, { kind: 'medication', date: '2024-01-01' }),
  ),
];

function mockRunQuery(query: ListQuery<HealthRecord> | null) {
  const documents = query ? evaluateQuery(query, STORED_RECORDS).slice(0, query.limit) : [];
  return { loadState: { status: 'ready' }, documents, storedCount: documents.length };
}

test.each(['weight', 'visit'] as const)(
  'lists a %s that is older than a page of other records',
  (kind) => {
    const { result } = renderHook(() => useHealthRecords(dog.id, kind));

    expect(result.current).toMatchObject({ items: [{ kind }], hasMore: false });
  },
);
