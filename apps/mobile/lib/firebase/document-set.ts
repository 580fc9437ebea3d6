import { toCallableError } from './errors';
import type { QueryObserver } from './live-query';

interface Member<T> {
  /** Undefined until the first snapshot; empty when the document is absent or denied. */
  documents?: T[];
  isFromCache?: boolean;
  isDenied?: boolean;
  unsubscribe?: () => void;
}

/**
 * Listens to documents by id and reports them as one list, once all have answered. A document
 * that is absent or denied is counted as invalid, so that it still counts towards a limit.
 */
export function createDocumentSet<T>(
  listenToDocument: (id: string, observer: QueryObserver<T>) => () => void,
  observer: QueryObserver<T>,
) {
  const membersById = new Map<string, Member<T>>();

  function reportSnapshot(): void {
    const members = [...membersById.values()];
    if (members.some((member) => !member.documents)) return;
    const documents = members.flatMap((member) => member.documents ?? []);
    const isFromCache = members.some((member) => member.isFromCache);
    observer.onSnapshot(documents, isFromCache, members.length - documents.length);
  }

  function addMember(id: string): void {
    const member: Member<T> = {};
    membersById.set(id, member);
    function updateMember(fields: Member<T>): void {
      Object.assign(member, fields);
      reportSnapshot();
    }
    member.unsubscribe = listenToDocument(id, {
      onSnapshot: (documents, isFromCache) => updateMember({ documents, isFromCache }),
      onError(error) {
        if (toCallableError(error).code !== 'forbidden') return observer.onError(error);
        updateMember({ documents: [], isFromCache: false, isDenied: true });
      },
    });
  }

  return {
    /** Keeps the listeners of the ids that remain, and restarts those that were denied. */
    setIds(ids: string[]): void {
      for (const [id, member] of membersById) {
        if (ids.includes(id) && !member.isDenied) continue;
        member.unsubscribe?.();
        membersById.delete(id);
      }
      ids.filter((id) => !membersById.has(id)).forEach(addMember);
      reportSnapshot();
    },
    stopListening(): void {
      for (const member of membersById.values()) member.unsubscribe?.();
    },
  };
}
