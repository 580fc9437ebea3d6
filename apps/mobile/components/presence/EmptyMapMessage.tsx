import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { useSearchRadius } from '../../hooks/map/use-search-radius';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Separator } from '../ui/Separator';

export function EmptyMapMessage() {
  const { t } = useTranslation('presence');
  const { shareSheet } = useServices();
  const { runAction } = useAction();
  const { radiusKm, options, setRadiusKm } = useSearchRadius();
  const widerOption = options.find(({ value }) => value > radiusKm);

  return (
    <View style={styles.message}>
      <ListRow isFlush title={t('empty.title')} leading={<IconTile icon="paw" tone="teal" />} />
      <View style={styles.actions}>
        <ButtonRow>
          {widerOption && (
            <Button
              size="small"
              variant="secondary"
              label={t('empty.widen', { distance: widerOption.label })}
              onPress={() => setRadiusKm(widerOption.value)}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            label={t('empty.invite')}
            onPress={() => runAction(() => shareSheet.shareText(t('empty.invitation')))}
          />
        </ButtonRow>
      </View>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
  actions: { marginBottom: spacing.md },
});
