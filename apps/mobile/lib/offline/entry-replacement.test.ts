import { addEntry } from './entry-replacement';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  buildEntries,
  buildMessage,
  markFailed,
  toCall,
} from './test-writes';
import type { Write } from './write';

function addWrites(...writes: Write[]) {
  return buildEntries(writes).reduce(addEntry, []);
}

function listRemainingWrites(...writes: Write[]): Write[] {
  return addWrites(...writes).map(({ write }) => write);
}

function buildWalkEdit(changes: Record<string, unknown>): Write {
  return toCall(buildEdit('walks', 'walk', changes), 'updateWalk', { id: 'walk', changes });
}

describe('a deletion', () => {
  const deletion = buildDeletion('dogs', 'rex');

  test("replaces its record's failed creation", () => {
    expect(listRemainingWrites(markFailed(buildCreation('dogs', 'rex')), deletion)).toEqual([
      deletion,
    ]);
  });

  test("replaces the writes of its record's descendants", () => {
    const report = buildCreation('lostReports', 'report', { dogId: 'rex' });
    const sighting = buildCreation('sightings', 'sighting', { reportId: 'report' });

    expect(listRemainingWrites(report, sighting, deletion)).toEqual([deletion]);
  });

  test('keeps the abuse report of its record', () => {
    const report = {
      ...buildCreation('reportReceipts', 'report', { documentId: 'rex' }),
      isKeptOnDeletion: true,
    };

    expect(listRemainingWrites(report, deletion)).toEqual([report, deletion]);
  });

  test("replaces its record's creation despite isKeptOnDeletion", () => {
    const creation = { ...buildCreation('dogs', 'rex'), isKeptOnDeletion: true };

    expect(listRemainingWrites(markFailed(creation), deletion)).toEqual([deletion]);
  });

  test('keeps a write that only lists its record', () => {
    const walk = buildCreation('walks', 'walk', { dogIds: ['rex', 'luna'] });

    expect(listRemainingWrites(walk, deletion)).toEqual([walk, deletion]);
  });

  test('of a friendship keeps the messages of the conversation with the same id', () => {
    const writes = [buildMessage('ana_bruno', 'hello'), buildDeletion('friendships', 'ana_bruno')];

    expect(listRemainingWrites(...writes)).toEqual(writes);
  });
});

describe('an edit', () => {
  const publicWalk = buildCreation('walks', 'walk', { visibility: 'public' });
  const privateEdit = buildWalkEdit({ visibility: 'private' });

  test('corrects a failed creation, which is queued again', () => {
    expect(addWrites(markFailed(publicWalk), privateEdit)).toMatchObject([
      {
        errorCode: null,
        write: { operation: { type: 'create', fields: { visibility: 'private' } } },
      },
    ]);
  });

  test('amends a queued creation without replacing itself', () => {
    expect(listRemainingWrites(publicWalk, privateEdit)).toMatchObject([
      { operation: { fields: { visibility: 'private' } } },
      privateEdit,
    ]);
  });

  test('does not amend a call that lacks the edited field', () => {
    const dose = toCall(buildCreation('healthRecords', 'dose'), 'markDoseGiven', { id: 'dose' });
    const edit = buildEdit('healthRecords', 'dose', { note: 'With food' });

    expect(listRemainingWrites(dose, edit)).toEqual([dose, edit]);
  });

  test("that removes a photo cancels its queued creation's follow-up", () => {
    const followUp = buildEdit('dogs', 'rex', { photoUrl: 'file:///photo.jpg' });

    const [creation] = listRemainingWrites(
      { ...buildCreation('dogs', 'rex'), followUp },
      buildEdit('dogs', 'rex', { photoUrl: null }),
    );

    expect(creation.followUp).toBeUndefined();
  });

  test('replaces a failed edit of the same field', () => {
    const failedEdit = markFailed(buildWalkEdit({ visibility: 'public' }));

    expect(listRemainingWrites(failedEdit, privateEdit)).toEqual([privateEdit]);
  });

  test("keeps a failed edit's other fields", () => {
    const failedEdit = markFailed(buildWalkEdit({ visibility: 'public', note: 'Bring water' }));

    const [{ operation }] = listRemainingWrites(failedEdit, privateEdit);

    expect(operation).toEqual(buildWalkEdit({ note: 'Bring water' }).operation);
  });

  test("keeps a failed edit's other list items", () => {
    const failedEdit = markFailed(
      buildWalkEdit({ dogIds: { added: ['rex', 'luna'], removed: [] } }),
    );

    const [{ operation }] = listRemainingWrites(
      failedEdit,
      buildWalkEdit({ dogIds: { added: [], removed: ['rex'] } }),
    );

    expect(operation).toEqual(
      buildWalkEdit({ dogIds: { added: ['luna'], removed: [] } }).operation,
    );
  });

  test('replaces a failed upload by its follow-up', () => {
    const [failedEdit, followUp] = ['first', 'second'].map((name) =>
      buildEdit('dogs', 'rex', { photoUrl: `file:///${name}.jpg` }),
    );
    const edit = { ...buildEdit('dogs', 'rex', { bio: 'Shy' }), followUp };

    expect(listRemainingWrites(markFailed(failedEdit), edit)).toEqual([edit]);
  });

  test('replaces the waiting upload of the same field', () => {
    const edits = ['first', 'second'].map((name) =>
      buildEdit('dogs', 'rex', { photoUrl: `file:///${name}.jpg` }),
    );

    expect(listRemainingWrites(...edits)).toEqual([edits[1]]);
  });
});

describe('a target state', () => {
  function buildInvitation(friendId: string, isInvited: boolean): Write {
    return toCall(buildEdit('walks', 'walk', {}), 'invite', {
      walkId: 'walk',
      friendId,
      isInvited,
    });
  }

  test('replaces the failed opposite', () => {
    const withdrawal = buildInvitation('bruno', false);

    expect(listRemainingWrites(markFailed(buildInvitation('bruno', true)), withdrawal)).toEqual([
      withdrawal,
    ]);
  });

  test('keeps the failed write for another person', () => {
    expect(
      addWrites(markFailed(buildInvitation('bruno', true)), buildInvitation('carla', true)),
    ).toHaveLength(2);
  });
});
