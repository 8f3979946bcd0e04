import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getDirectoryIcon } from '../../components/directoryIcons';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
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
  const date = formatDate(modifiedAt);
  return (
    <ListRow
      icon={getDirectoryIcon(path)}
      title={name}
      isTitlePath
      subtitle={t(`localPicker.changed.${getRelativeDay(modifiedAt)}`, { date })}
      trailing={isPaired && <Badge label={t('localPicker.paired')} tone="success" icon={Check} />}
      hasChevron
      onPress={() => onOpen(path)}
    />
  );
}
