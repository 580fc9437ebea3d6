import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';

const MARK_SIZE = 88;

interface AuthPageProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthPage({ title, message, children }: AuthPageProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.header}>
          <BrandMark size={MARK_SIZE} />
          <AppText variant="largeTitle" role="heading">
            {title}
          </AppText>
          <AppText variant="body" color="secondaryText">
            {message}
          </AppText>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, gap: spacing.lg },
  header: { gap: spacing.sm },
});
