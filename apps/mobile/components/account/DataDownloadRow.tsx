import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDataDownload } from '../../hooks/account/use-data-download';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function DataDownloadRow() {
  const { t } = useTranslation(['account', 'media']);
  const { colors } = useTheme();
  const { isRunning, progress, startDownload, cancelDownload } = useDataDownload();
  const rowProps = {
    leading: <IconTile icon="download" tone="blue" />,
    title: t('links.download'),
  };

  if (!isRunning) return <ListRow {...rowProps} onPress={startDownload} />;

  const percent = progress ? Math.round((100 * progress.writtenCount) / progress.totalCount) : 0;
  return (
    <ListRow
      {...rowProps}
      subtitle={
        progress ? t('media:download.progress', { ...progress }) : t('media:download.preparing')
      }
      trailing={
        <IconButton icon="close" label={t('media:download.cancel')} onPress={cancelDownload} />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('links.download')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.fill }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', marginTop: spacing.xs, borderRadius: radii.pill },
  bar: { height: spacing.xs, borderRadius: radii.pill },
});
