import { radius, spacing } from '@pairfold/theme';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarContext } from '../hooks/useSnackbar';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

const SNACKBAR_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [snackbar, setSnackbar] = useState<{ message: string } | null>(null);

  const showSnackbar = useCallback((message: string) => {
    setSnackbar({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (snackbar === null) {
      return;
    }
    const timer = setTimeout(() => setSnackbar(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <View
          style={[
            styles.snackbar,
            { backgroundColor: colors.textPrimary, bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <AppText color="surface">{snackbar.message}</AppText>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
    borderRadius: radius.button,
    pointerEvents: 'none',
  },
});
