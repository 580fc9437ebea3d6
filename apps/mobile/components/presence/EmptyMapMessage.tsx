import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { useSearchRadius } from '../../hooks/map/use-search-radius';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function EmptyMapMessage() {
  const { t } = useTranslation('presence');
  const { shareSheet } = useServices();
  const { runAction } = useAction();
  const { radiusKm, options, setRadiusKm } = useSearchRadius();
  const widerOption = options.find(({ value }) => value > radiusKm);
  const widenLabel = widerOption && t('empty.widen', { distance: widerOption.label });

  return (
    <ListRow
      isFlush
      title={t('empty.title')}
      leading={<IconTile icon="paw" tone="teal" />}
      trailing={
        <IconButton
          variant="plain"
          icon="account-plus"
          label={t('empty.invite')}
          onPress={() => runAction(() => shareSheet.shareText(t('empty.invitation')))}
        />
      }
      onPress={widerOption && (() => setRadiusKm(widerOption.value))}
    >
      {widenLabel && (
        <AppText variant="caption" color="accent" isStrong>
          {widenLabel}
        </AppText>
      )}
    </ListRow>
  );
}
