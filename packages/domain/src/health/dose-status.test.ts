import { getDueStatus, partitionDoses } from './dose-status';
import type { Vaccination } from './vaccination';

function buildDose(
  vaccine: string,
  givenAt: string,
  dueAt: string | null,
  createdAt = 0,
): Vaccination {
  return { id: 'dose', ownerId: 'owner', dogId: 'dog', vaccine, givenAt, dueAt, createdAt };
}

describe('getDueStatus', () => {
  test.each([
    ['2028-02-09', 'overdue', 1],
    ['2028-02-10', 'due', 0],
    ['2028-02-17', 'due', 7],
    ['2028-03-11', 'due', 30],
    ['2028-03-12', 'up-to-date', 31],
  ])('classifies %s as %s on 2028-02-10', (dueAt, type, dayCount) => {
    expect(getDueStatus(dueAt, '2028-02-10')).toEqual({ type, dayCount });
  });
});

describe('partitionDoses', () => {
  test.each(['Antirrábica', 'ANTIRRABICA', 'anti-rrábica', 'Anti rrábica'])(
    'lets a newer dose named %j supersede "Antirrábica"',
    (vaccine) => {
      const olderDose = buildDose('Antirrábica', '2025-01-10', '2026-01-10');
      const newerDose = buildDose(vaccine, '2026-01-12', null);

      expect(partitionDoses([olderDose, newerDose])).toEqual({
        currentDoses: [newerDose],
        supersededDoses: [olderDose],
      });
    },
  );

  test('keeps the latest dose current when an older one is entered afterwards', () => {
    const latestDose = buildDose('Rabies', '2026-01-12', '2027-01-12', 1);
    const backfilledDose = buildDose('Rabies', '2025-01-10', '2026-01-10', 2);

    expect(partitionDoses([backfilledDose, latestDose]).currentDoses).toEqual([latestDose]);
  });

  test('prefers the later entry of two doses given on one day', () => {
    const firstEntry = buildDose('Rabies', '2026-01-12', '2026-02-12', 1);
    const secondEntry = buildDose('Rabies', '2026-01-12', '2027-01-12', 2);

    expect(partitionDoses([firstEntry, secondEntry]).currentDoses).toEqual([secondEntry]);
  });

  test('orders current doses by due date, with undated ones last', () => {
    const { currentDoses } = partitionDoses([
      buildDose('Giardia', '2026-03-01', null),
      buildDose('Rabies', '2026-02-01', '2029-02-01'),
      buildDose('Leptospirosis', '2026-01-01', '2027-01-01'),
    ]);

    expect(currentDoses.map(({ vaccine }) => vaccine)).toEqual([
      'Leptospirosis',
      'Rabies',
      'Giardia',
    ]);
  });
});
