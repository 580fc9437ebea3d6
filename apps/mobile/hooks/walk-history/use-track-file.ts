import { useQuery } from '@tanstack/react-query';
import { readTrackFile, type TrackFile } from '../../lib/walk-history/track-files';
import { useSession } from '../core/use-session';

/** Undefined while loading; null when this phone has no readable track of the walk. */
export function useTrackFile(recordId: string): TrackFile | null | undefined {
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['track-file', recordId],
    queryFn: () =>
      readTrackFile(session, recordId).catch((error: unknown) => {
        session.services.errorReporter.report(error);
        return null;
      }),
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  return data;
}
