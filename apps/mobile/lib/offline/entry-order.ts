import { findNextUpload, isFailed, type OutboxEntry } from './outbox-entry';
import type { Write } from './write';
import { getEntityId, getScope } from './write-scope';

/** Every write needs the profile and the settings, whose id is `uid`. */
function needsCreation(later: Write, earlier: Write, uid: string): boolean {
  const createdId = getEntityId(earlier, 'create');
  return createdId !== null && (createdId === uid || getScope(later).referencedIds.has(createdId));
}

function sharesRecord(later: Write, earlier: Write): boolean {
  return getScope(later).recordKeys.some((key) => getScope(earlier).recordKeys.includes(key));
}

function editsOtherFields(later: Write, earlier: Write): boolean {
  const laterFields = getScope(later).editedFields;
  const earlierFields = getScope(earlier).editedFields;
  if (!laterFields || !earlierFields) return false;
  return Object.keys(laterFields).every((name) => !(name in earlierFields));
}

/** True for two items of one list, such as a post's comments or a dog's photos. */
function sharesParent(later: Write, earlier: Write, uid: string): boolean {
  const { subject, parentIds } = getScope(earlier);
  if (getScope(later).subject.path !== subject.path) return false;
  return getScope(later).parentIds.some((id) => id !== uid && parentIds.includes(id));
}

/** A write that names no record, such as a new home area, can affect any later write. */
function refersToSubject(later: Write, earlier: Write, uid: string): boolean {
  const { id } = getScope(earlier).subject;
  if (id === null) return true;
  return id.split('_').some((part) => part !== uid && getScope(later).referencedIds.has(part));
}

/**
 * Maps the `sequence` of each entry that must wait to the entry at the head of its chain: a failed
 * one if there is any, else an uploading one, else the oldest. `entries` are oldest first.
 */
export function findBlockers(
  entries: OutboxEntry[],
  uid: string,
  now: number,
): Map<number, OutboxEntry> {
  const blockers = new Map<number, OutboxEntry>();
  const uploadingEntries = new Set(entries.filter((entry) => findNextUpload(entry, now)));
  const isUploading = (entry: OutboxEntry) => uploadingEntries.has(entry);
  const getHead = (entry: OutboxEntry) => blockers.get(entry.sequence) ?? entry;

  function mustWait(laterEntry: OutboxEntry, earlierEntry: OutboxEntry): boolean {
    const later = laterEntry.write;
    const earlier = earlierEntry.write;
    if (needsCreation(later, earlier, uid)) return true;
    if (isFailed(earlierEntry) || (earlier.isSilent && !later.isSilent)) return false;

    // After a failure or an upload, a write waits only if reordering would change the result.
    const head = getHead(earlierEntry);
    const isStalled = isFailed(head) || isUploading(head);
    if (sharesRecord(later, earlier)) return !isStalled || !editsOtherFields(later, earlier);
    if (isFailed(head)) return false;
    if (sharesParent(later, earlier, uid)) return !isStalled || isUploading(laterEntry);
    return !isStalled && refersToSubject(later, earlier, uid);
  }

  entries.forEach((entry, index) => {
    if (isFailed(entry)) return;
    const heads = entries
      .slice(0, index)
      .filter((earlierEntry) => mustWait(entry, earlierEntry))
      .map(getHead);
    const blocker = heads.find(isFailed) ?? heads.find(isUploading) ?? heads.at(0);
    if (blocker) blockers.set(entry.sequence, blocker);
  });
  return blockers;
}
