import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { amendCreation, canAmendCreation, subtractEdit } from './merge-edits';
import { isFailed, type OutboxEntry } from './outbox-entry';
import type { Write } from './write';
import { getEntityId, getScope, hasSameSubject } from './write-scope';

/** The entries for the entity `entityId`, for its children and for theirs. */
function listEntityEntries(entries: OutboxEntry[], entityId: string): OutboxEntry[] {
  const entityIds = new Set([entityId]);
  return entries.filter(({ write }) => {
    const { subject, parentIds } = getScope(write);
    const isMatch = [subject.id, ...parentIds].some((id) => id !== null && entityIds.has(id));
    const createdId = getEntityId(write, 'create');
    if (isMatch && createdId !== null) entityIds.add(createdId);
    return isMatch;
  });
}

/** The entries that can never be sent without the record that `entry` creates. */
export function listDependents(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const createdId = getEntityId(entry.write, 'create');
  const laterEntries = entries.filter(({ sequence }) => sequence > entry.sequence);
  return createdId === null ? [] : listEntityEntries(laterEntries, createdId);
}

/** True for two target states of one thing, such as joining and leaving an event. */
function setsSameState(later: Write, earlier: Write): boolean {
  if (!hasSameSubject(later, earlier)) return false;
  if (getScope(later).subject.type !== 'update') return true;
  return (
    later.operation.type === 'call' &&
    earlier.operation.type === 'call' &&
    later.operation.name === earlier.operation.name &&
    isEqual(getScope(later).parentIds, getScope(earlier).parentIds)
  );
}

function applyEdit(entry: OutboxEntry, edit: Write): OutboxEntry[] {
  const { write } = entry;
  if (!hasSameSubject(write, edit)) return [entry];
  // The first version is then never published. The edit is still sent, because an earlier attempt
  // may have committed.
  if (canAmendCreation(write, edit) && edit.uploads.length === 0) {
    return [{ ...entry, write: amendCreation(write, edit) }];
  }
  const isReplaceable = isFailed(entry) || entry.uploadedFiles.length < write.uploads.length;
  if (!isReplaceable || !getScope(write).editedFields) return [entry];
  const remainingWrite = subtractEdit(write, edit);
  return remainingWrite ? [{ ...entry, write: remainingWrite }] : [];
}

function addEdit(entries: OutboxEntry[], newEntry: OutboxEntry): OutboxEntry[] {
  const edit = newEntry.write;
  const lastEntry = entries.findLast(({ write }) => hasSameSubject(write, edit));
  if (!lastEntry || !isFailed(lastEntry) || !canAmendCreation(lastEntry.write, edit)) {
    return [...entries.flatMap((entry) => applyEdit(entry, edit)), newEntry];
  }
  const creation = amendCreation(lastEntry.write, edit);
  const write = { ...creation, followUp: edit.followUp ?? creation.followUp };
  return entries.map((entry) =>
    entry === lastEntry ? { ...entry, write, errorCode: null } : entry,
  );
}

/**
 * Appends `newEntry` and removes what it makes obsolete, so that no retry can undo it. An edit of a
 * rejected creation is not appended: it corrects that creation, which is queued again.
 */
export function addEntry(entries: OutboxEntry[], newEntry: OutboxEntry): OutboxEntry[] {
  const { write } = newEntry;
  if (getScope(write).editedFields) return addEdit(entries, newEntry);
  // The deletion of an unsent record is still sent, because an attempt may have committed.
  const deletedId = getEntityId(write, 'delete');
  const obsoleteEntries =
    deletedId === null
      ? entries.filter((entry) => isFailed(entry) && setsSameState(write, entry.write))
      : listEntityEntries(entries, deletedId).filter(
          (entry) => !entry.write.isKeptOnDeletion || hasSameSubject(entry.write, write),
        );
  return [...difference(entries, obsoleteEntries), newEntry];
}
