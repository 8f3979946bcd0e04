import { lightTheme, spacing, typography } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** Only the person who builds the app sees this, so it is not translated. */
export function MissingConfigScreen({ missingKeys }: { missingKeys: string[] }): ReactElement {
  return (
    <View style={styles.screen}>
      <Text role="heading" style={styles.heading}>
        This build is not configured
      </Text>
      <Text selectable style={styles.body}>
        Set {missingKeys.join(', ')} in apps/mobile/src/config/publicConfig.ts, and build again.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.screen,
    backgroundColor: lightTheme.colors.surface,
  },
  heading: { ...typography.heading, color: lightTheme.colors.error },
  body: { ...typography.body, color: lightTheme.colors.textPrimary },
});
