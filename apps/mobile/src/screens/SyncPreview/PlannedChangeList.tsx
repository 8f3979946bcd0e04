import type { PlannedChange, PlannedChangeKind } from '@pairfold/domain';
import type { Tone } from '@pairfold/theme';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getFileIcon } from '../../components/fileIcons';
import { GroupedList } from '../../components/GroupedList';
import { sumField } from '../../components/listAggregation';
import { ListRow } from '../../components/ListRow';
import { StatTiles } from '../../components/StatTiles';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';

/** In display order: a long list of transfers must not hide a conflict or a deletion. */
const KIND_TONES: Record<PlannedChangeKind, Tone> = {
  conflict: 'warning',
  held_deletion: 'warning',
  delete_local: 'error',
  delete_remote: 'error',
  upload: 'primary',
  download: 'success',
  move_local: 'tertiary',
  move_remote: 'tertiary',
  create_local_directory: 'tertiary',
  create_remote_directory: 'tertiary',
};
const KINDS = Object.keys(KIND_TONES) as PlannedChangeKind[];

export function PlannedChangeList({ changes }: { changes: PlannedChange[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSize } = useFormatters();
  const sections = useMemo(
    () =>
      KINDS.map((kind) => {
        const items = changes.filter((change) => change.kind === kind);
        const byteCount = sumField(items, 'size');
        return {
          key: kind,
          title: t(`syncPreview.kind.${kind}`),
          detail: joinDetails(
            t('syncPreview.itemCount', { count: items.length }),
            byteCount > 0 && formatSize(byteCount),
          ),
          items,
          byteCount,
        };
      }),
    [changes, formatSize, t],
  );

  function formatKindSize(kind: PlannedChangeKind): string {
    return formatSize(sections.find(({ key }) => key === kind)?.byteCount ?? 0);
  }

  function renderChange(change: PlannedChange): ReactElement {
    const { kind, relativePath, previousPath, isDirectory, size } = change;
    const sizeText = isDirectory ? undefined : formatSize(size);
    return (
      <ListRow
        title={relativePath}
        isTitlePath
        subtitle={previousPath ? t('syncPreview.previousPath', { path: previousPath }) : sizeText}
        icon={isDirectory ? Folder : getFileIcon(relativePath)}
        tone={KIND_TONES[kind]}
      />
    );
  }

  return (
    <GroupedList
      sections={sections}
      getItemKey={(change) => change.relativePath}
      renderItem={renderChange}
      header={
        <Card>
          <StatTiles
            stats={[
              { label: t('syncPreview.upload'), value: formatKindSize('upload') },
              { label: t('syncPreview.download'), value: formatKindSize('download') },
              { label: t('syncPreview.changes'), value: formatNumber(changes.length) },
            ]}
          />
          <AppText variant="caption" color="textSecondary">
            {t('syncPreview.hint')}
          </AppText>
        </Card>
      }
    />
  );
}
