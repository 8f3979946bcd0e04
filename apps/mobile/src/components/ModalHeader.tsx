import { spacing, type Tone } from '@pairfold/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';

export interface ModalHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
}

export function ModalHeader({
  title,
  subtitle,
  icon,
  tone,
  accessory,
}: ModalHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
});
