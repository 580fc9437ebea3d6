import { useTranslation } from 'react-i18next';
import type { LoadState } from '../../hooks/core/use-listener';
import { sizes } from '../../theme/tokens';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';

const APPEARANCE_BY_STATUS = {
  offline: { icon: 'cloud-off-outline', titleKey: 'load.offlineTitle' },
  error: { icon: 'alert-circle-outline', titleKey: 'load.errorTitle' },
  ready: { icon: 'eye-off-outline', titleKey: 'load.goneTitle' },
} as const;

/** Stands in for a row whose document is not available. */
export function LoadStateRow({ status }: Pick<LoadState, 'status'>) {
  const { t } = useTranslation('offline');
  if (status === 'loading') return <Skeleton height={sizes.row} radius={0} />;

  const { icon, titleKey } = APPEARANCE_BY_STATUS[status];
  return <ListRow title={t(titleKey)} leading={<IconTile icon={icon} tone="neutral" />} />;
}
