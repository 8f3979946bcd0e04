import { spacing } from '@pairfold/theme';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's screen has no back button, and a larger title. */
  onBack?: () => void;
  action?: ReactNode;
}

/** The header does not scroll, so it must leave room for the content at a 200% font scale. */
const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <Button
          label={t('common.back')}
          icon={ArrowLeft}
          isIconOnly
          variant="outlined"
          tone="neutral"
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant={onBack ? 'caption' : 'body'}
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.card,
  },
  titles: { flex: 1 },
});
