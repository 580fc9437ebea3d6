import { getBlockedUids } from '@crosspaws/domain/moderation/block';
import { getBlocksQuery } from '../../lib/moderation/block-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** The owners whose content the app hides: those the user blocked and those who blocked the user. */
export function useBlockedUids(): Set<string> {
  const { uid } = useSession();
  const blocks = useLiveList(getBlocksQuery(uid));
  return getBlockedUids(
    blocks.items.filter(({ writeStatus }) => writeStatus !== 'failed'),
    uid,
  );
}
