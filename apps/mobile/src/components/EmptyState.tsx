import { spacing, type Tone } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills and centres itself in a `ScrollContent`. Also used for errors that replace a list. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" style={[styles.text, styles.separated]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.separated} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.card,
  },
  text: { textAlign: 'center' },
  separated: { marginTop: spacing.smallGap },
});
