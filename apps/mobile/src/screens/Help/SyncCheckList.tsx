import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useSyncChecks, type SyncCheck } from './useSyncChecks';

function SyncCheckRow({ title, icon, status, fix }: SyncCheck): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowProps = { title, icon, subtitle: status };
  if (fix) {
    const accessibilityLabel = t('help.fixLabel', { action: fix.label, check: title });
    return <ActionRow {...rowProps} tone="warning" action={{ ...fix, accessibilityLabel }} />;
  }
  return (
    <ListRow
      {...rowProps}
      tone="success"
      trailing={
        <View accessible role="img" aria-label={t('help.ok')}>
          <Check size={20} color={colors.success} />
        </View>
      }
    />
  );
}

export function SyncCheckList(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const checks = useSyncChecks();
  const failedCount = checks.filter(({ fix }) => fix).length;

  useEffect(() => {
    void device.refreshStatus();
  }, [device]);

  return (
    <>
      {failedCount === 0 ? (
        <Notice tone="success" icon={CircleCheck} title={t('help.passed')} />
      ) : (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('help.failedCount', { count: failedCount })}
        />
      )}
      <RowGroup>
        {checks.map((check) => (
          <SyncCheckRow key={check.title} {...check} />
        ))}
      </RowGroup>
    </>
  );
}
