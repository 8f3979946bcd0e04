import { spacing } from '@pairfold/theme';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { AccountNotice } from './AccountNotice';
import { FeatureList } from './FeatureList';

function SignInFooter({ isOffline }: { isOffline: boolean }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const isSigningIn = useAppStore('account', ({ status }) => status !== 'signed_out');
  return (
    <>
      <Button
        label={isSigningIn ? t('account.signingIn') : t('account.chooseAccount')}
        icon={CircleUserRound}
        isBusy={isSigningIn}
        isDisabled={isOffline && !isSigningIn}
        onPress={() => void account.signIn()}
      />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('account.consentHint')}
      </AppText>
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isOffline = useAppStore('device', ({ networkStatus }) => networkStatus === 'offline');
  const notice = useAppStore('account', (state) => (isOffline ? 'offline' : state.notice));
  return (
    <Screen footer={<SignInFooter isOffline={isOffline} />}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={isCompact ? 64 : 96} />
          <AppText role="heading" variant="display" style={styles.appName}>
            Pairfold
          </AppText>
          {!(isCompact && notice) && (
            <AppText color="textSecondary" style={styles.tagline}>
              {t('account.tagline')}
            </AppText>
          )}
        </View>
        <View style={!isCompact && styles.details}>
          {notice ? <AccountNotice notice={notice} /> : <FeatureList />}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.smallGap,
    paddingVertical: spacing.gap,
  },
  appName: { marginTop: spacing.smallGap },
  tagline: { maxWidth: 300, fontSize: 16, lineHeight: 23, textAlign: 'center' },
  // The height of the feature list, so that a notice does not move the logo.
  details: { justifyContent: 'flex-end', minHeight: 178 },
  hint: { textAlign: 'center' },
});
