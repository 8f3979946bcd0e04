import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { getDirectoryIcon } from '../../components/directoryIcons';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getRelativeDay } from '../../i18n/getRelativeDay';
import type { LocalDirectory } from '../../services/appServices';

interface LocalDirectoryRowProps extends LocalDirectory {
  onOpen: (path: string) => void;
}

export function LocalDirectoryRow({
  name,
  path,
  modifiedAt,
  onOpen,
}: LocalDirectoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isPaired = useAppStore('configuration', ({ pairs }) =>
    pairs.some(({ localUri, syncType }) => localUri === path && syncType !== 'disabled'),
  );
  const isCompact = useIsCompactLayout();
  const date = formatDate(modifiedAt);
  const badge = isPaired && <Badge label={t('localPicker.paired')} tone="success" icon={Check} />;
  return (
    <ListRow
      icon={getDirectoryIcon(path)}
      title={name}
      isTitlePath
      subtitle={t(`localPicker.changed.${getRelativeDay(modifiedAt)}`, { date })}
      trailing={!isCompact && badge}
      footer={isCompact && badge && <View style={styles.badgeLine}>{badge}</View>}
      hasChevron
      onPress={() => onOpen(path)}
    />
  );
}

const styles = StyleSheet.create({
  badgeLine: { flexDirection: 'row', marginTop: 4 },
});
