import { getToneColors, radius, spacing, type Tone } from '@pairfold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './iconComponent';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  message?: string;
  /** Beside a short text, and below a long one. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

export function Notice({ tone, icon: Icon, title, message, action }: NoticeProps): ReactElement {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.content}>
        <View>
          <Icon size={19} color={foreground} />
        </View>
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText style={[styles.title, { color: foreground }]}>{title}</AppText>
          )}
          {message !== undefined && <AppText style={{ color: foreground }}>{message}</AppText>}
        </View>
      </View>
      {action && (
        <Button {...action} variant="outlined" tone={tone} size="small" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.smallGap,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  texts: { flexShrink: 1 },
  title: { fontWeight: '500' },
  action: { marginLeft: 'auto', maxWidth: '100%' },
});
