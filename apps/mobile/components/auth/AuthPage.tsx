import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';
import { FormScrollView } from '../form/FormScrollView';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { GoBackButton } from '../ui/GoBackButton';
import { OfflineNotice } from '../ui/OfflineNotice';

interface AuthPageProps {
  title: string;
  message: string;
  /** Shows the app's mark in place of the back button. */
  isFirstPage?: boolean;
  children: ReactNode;
}

export function AuthPage({ title, message, isFirstPage = false, children }: AuthPageProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <FormScrollView
        contentContainerStyle={[styles.content, isFirstPage && styles.centeredContent]}
      >
        <View style={[styles.header, isFirstPage && styles.centeredHeader]}>
          {isFirstPage ? <BrandMark size={sizes.avatarHuge} /> : <GoBackButton />}
          <AppText variant="largeTitle" role="heading" isCentered={isFirstPage}>
            {title}
          </AppText>
          <AppText variant="body" color="secondaryText" isCentered={isFirstPage}>
            {message}
          </AppText>
        </View>
        <OfflineNotice />
        {children}
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    gap: spacing.lg,
  },
  centeredContent: { justifyContent: 'center' },
  header: { alignItems: 'flex-start', gap: spacing.md, marginBottom: spacing.sm },
  centeredHeader: { alignItems: 'center' },
});
