import type { ReportTarget } from '@crosspaws/domain/moderation/abuse-report';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/use-profile';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useBlockActions } from './use-block-actions';
import { useOwnBlock } from './use-own-blocks';

/** Report and Block (or Unblock) for another owner's content; no items for the user's own. */
export function useSafetyMenuItems(target: ReportTarget | null) {
  const { t } = useTranslation('moderation');
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const { confirmBlock, confirmUnblock } = useBlockActions();
  const ownerId = target && target.ownerId !== uid ? target.ownerId : null;
  const name = useProfile(ownerId).document?.displayName ?? t('unnamedOwner');
  const block = useOwnBlock(ownerId);
  if (!target || target.ownerId === uid) return [];

  const reportItem = {
    label: t('report.action'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('AbuseReport', target),
  } as const;
  if (!ownerId) return [reportItem];

  const blockItem = {
    label: t('block.action', { name }),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: () => confirmBlock(ownerId, name),
  } as const;
  const unblockItem = {
    label: t('unblock.action', { name }),
    icon: 'account-check-outline',
    onPress: () => confirmUnblock(ownerId, name),
  } as const;
  return [reportItem, block && block.writeStatus !== 'failed' ? unblockItem : blockItem];
}
