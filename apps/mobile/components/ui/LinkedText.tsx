import { StyleSheet, Text } from 'react-native';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { splitLinks } from '../../lib/core/text-links';
import { AppText, type AppTextProps } from './AppText';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

/** A user's text, in which links and phone numbers can be tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  const { colors } = useTheme();
  const { system } = useServices();
  const { runAction } = useAction();

  return (
    <AppText {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === undefined ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => runAction(() => system.openUrl(url))}
            style={[styles.link, { color: colors[textProps.color ?? 'accent'] }]}
          >
            {segmentText}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
