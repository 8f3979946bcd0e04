import type { LogAction, LogEntry, LogMessage, SyncErrorCode } from '@pairfold/domain';
import { isToday } from 'date-fns/isToday';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { joinDetails } from '../i18n/joinDetails';
import { ListRow } from './ListRow';
import { SYNC_ERROR_ICONS, type Appearance } from './syncAppearances';

interface LogEntryRowProps {
  entry: LogEntry;
  /** Shows the time of an older entry too, because a section title names its day. */
  isDayImplied?: boolean;
}

const ACTION_APPEARANCES: Record<LogAction, Appearance> = {
  upload: { icon: ArrowUp, tone: 'primary' },
  download: { icon: ArrowDown, tone: 'success' },
  create_folder: { icon: FolderPlus, tone: 'tertiary' },
  move: { icon: FolderInput, tone: 'tertiary' },
  delete: { icon: Trash2, tone: 'error' },
  skip: { icon: Ban, tone: 'neutral' },
  conflict: { icon: Copy, tone: 'warning' },
  error: { icon: CircleAlert, tone: 'error' },
};

function isSyncErrorCode(message: LogMessage): message is SyncErrorCode {
  return message in SYNC_ERROR_ICONS;
}

export function LogEntryRow({ entry, isDayImplied = false }: LogEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSize, formatTime } = useFormatters();
  const { action, at, message, relativePath, size } = entry;
  const description = isSyncErrorCode(message)
    ? t(`pair.error.${message}.title`)
    : t(`log.message.${message}`);
  const rowProps = {
    ...ACTION_APPEARANCES[action],
    value: isDayImplied || isToday(at) ? formatTime(at) : formatDay(at),
  };

  if (relativePath === '') {
    const icon = isSyncErrorCode(message) ? SYNC_ERROR_ICONS[message] : rowProps.icon;
    return <ListRow {...rowProps} icon={icon} title={description} />;
  }
  return (
    <ListRow
      {...rowProps}
      title={relativePath}
      isTitlePath
      subtitle={joinDetails(description, size !== null && formatSize(size))}
      subtitleColor={action === 'error' ? 'error' : 'textSecondary'}
    />
  );
}
