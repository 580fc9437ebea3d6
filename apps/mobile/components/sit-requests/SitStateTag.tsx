import { useTranslation } from 'react-i18next';
import type { SitState } from '../../lib/sit-requests/sit-state';
import { Tag } from '../ui/Tag';
import { APPEARANCE_BY_SIT_STATE } from './sit-appearance';

interface SitStateTagProps {
  state: SitState;
}

export function SitStateTag({ state }: SitStateTagProps) {
  const { t } = useTranslation('sit-requests');
  return <Tag {...APPEARANCE_BY_SIT_STATE[state]} label={t(`state.${state}`)} />;
}
