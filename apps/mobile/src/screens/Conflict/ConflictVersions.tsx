import type { Conflict, FileVersion, SyncSide } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconLabel } from '../../components/IconLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';

/** Multiplied by the font scale, so that large text puts each version on its own line. */
const MIN_CARD_WIDTH = 120;

interface VersionCardProps {
  side: SyncSide;
  version: FileVersion | null;
  otherVersion: FileVersion | null;
}

function VersionCard({ side, version, otherVersion }: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndTime, formatSize } = useFormatters();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const isNewer = version && otherVersion && version.modifiedAt > otherVersion.modifiedAt;
  return (
    <View accessible style={[styles.card, { flexBasis, backgroundColor: colors.surfaceInset }]}>
      <IconLabel
        icon={side === 'local' ? Smartphone : Cloud}
        variant="body"
        label={t(`conflict.side.${side}`)}
      />
      {version ? (
        <View>
          <AppText variant="rowTitle">{formatDayAndTime(version.modifiedAt)}</AppText>
          <View style={styles.sizeLine}>
            <AppText color="textSecondary">{formatSize(version.size)}</AppText>
            {isNewer && <Badge tone="success" label={t('conflict.newer')} />}
          </View>
        </View>
      ) : (
        <AppText variant="rowTitle" color="error">
          {t('conflict.deleted')}
        </AppText>
      )}
    </View>
  );
}

export function ConflictVersions({ local, remote }: Pick<Conflict, SyncSide>): ReactElement {
  return (
    <View style={styles.versions}>
      <VersionCard side="local" version={local} otherVersion={remote} />
      <VersionCard side="remote" version={remote} otherVersion={local} />
    </View>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.smallGap },
  card: { flexGrow: 1, gap: 6, padding: spacing.gap, borderRadius: 16 },
  sizeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 26,
  },
});
