import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { InlineRow } from '../../components/InlineRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import { useSystemRequest } from '../../hooks/useSystemRequest';

/** Offers Auto Sync, and once that is on, to lift the battery restriction. */
export function AutoSyncOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { settings, device } = useServices();
  const isDismissed = useAppStore(
    'configuration',
    (state) => state.preferences.isAutoSyncOfferDismissed,
  );
  const isAutoSyncOn = useAppStore('configuration', (state) => state.settings.autoSync);
  const isBatteryRestricted = useAppStore('device', (state) => state.isBatteryRestricted);
  const { mutate: enableAutoSync } = useSaveMutation(() =>
    settings.updateSettings({ autoSync: true }),
  );
  const { mutate: dismissOffer } = useSaveMutation(() => settings.dismissAutoSyncOffer());
  const openBatterySettings = useSystemRequest(() => device.openBatterySettings());
  if (isDismissed || (isAutoSyncOn && !isBatteryRestricted)) {
    return null;
  }

  const offer = isAutoSyncOn ? 'battery' : 'autoSync';
  return (
    <Card>
      <InlineRow
        icon={isAutoSyncOn ? BatteryCharging : Sparkles}
        tone="tertiary"
        title={t(`pairList.offer.${offer}.title`)}
        subtitle={t(`pairList.offer.${offer}.message`)}
      />
      <ButtonRow>
        <Button
          label={t('pairList.offer.dismiss')}
          variant="tonal"
          tone="neutral"
          size="small"
          onPress={dismissOffer}
        />
        <Button
          label={t(`pairList.offer.${offer}.action`)}
          variant="tonal"
          size="small"
          onPress={isAutoSyncOn ? openBatterySettings : enableAutoSync}
        />
      </ButtonRow>
    </Card>
  );
}
