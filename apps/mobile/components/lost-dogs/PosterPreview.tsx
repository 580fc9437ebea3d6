import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import type { PosterContent } from '../../lib/lost-dogs/poster';
import { radii, sizes, spacing } from '../../theme/tokens';
import { FieldFrame } from '../form/FieldFrame';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StoredImage } from '../ui/StoredImage';

interface PosterPreviewProps {
  content: PosterContent;
}

export function PosterPreview({ content }: PosterPreviewProps) {
  const { t } = useTranslation('lost-dogs');
  const { colors } = useTheme();

  return (
    <FieldFrame label={t('poster.preview')}>
      <Card>
        <View style={[styles.banner, { backgroundColor: colors.danger }]}>
          <AppText variant="largeTitle" color="onAccent" isCentered style={styles.heading}>
            {content.heading}
          </AppText>
        </View>
        {content.photoUrl !== '' && (
          <StoredImage
            url={content.photoUrl}
            size="full"
            contentFit="contain"
            style={styles.photo}
          />
        )}
        <View>
          <AppText variant="title" isCentered>
            {content.name}
          </AppText>
          {content.traits !== '' && (
            <AppText variant="caption" isCentered>
              {content.traits}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="text" isStrong isCentered>
          {content.lastSeen}
        </AppText>
        {content.description !== '' && (
          <AppText variant="caption" color="text" isCentered>
            {content.description}
          </AppText>
        )}
        <View style={[styles.footer, { borderColor: colors.danger }]}>
          {content.phoneNumber !== '' && (
            <>
              <AppText variant="caption" color="text" isCentered>
                {content.callPrompt}
              </AppText>
              <AppText variant="metric" color="danger" isCentered>
                {content.phoneNumber}
              </AppText>
            </>
          )}
          <AppText variant="caption" isCentered>
            {content.footer}
          </AppText>
        </View>
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, borderRadius: radii.sm },
  heading: { textTransform: 'uppercase' },
  photo: { aspectRatio: 16 / 9 },
  footer: { paddingTop: spacing.sm, borderTopWidth: sizes.ring },
});
