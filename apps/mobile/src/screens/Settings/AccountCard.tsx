import { radius, spacing } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { QuotaMeter } from './QuotaMeter';
import { SignOutButton } from './SignOutButton';

export function AccountCard(): ReactElement | null {
  const { colors } = useTheme();
  const account = useAppStore('account', (state) => state.account);
  if (!account) {
    return null;
  }
  const accountName = account.displayName || account.email;
  const [initial = ''] = accountName;
  return (
    <Card>
      <View style={styles.identity}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
          <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {accountName}
          </AppText>
          <AppText variant="caption" color="textSecondary" isPath>
            {account.email}
          </AppText>
        </View>
        <SignOutButton />
      </View>
      <QuotaMeter />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderRadius: radius.pill,
  },
  names: { flex: 1 },
});
