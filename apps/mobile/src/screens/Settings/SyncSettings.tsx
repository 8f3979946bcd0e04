import { INTERVAL_MINUTES_OPTIONS, type Settings } from '@pairfold/domain';
import { minutesInHour } from 'date-fns/constants';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Timer from 'lucide-react-native/icons/timer';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useServices } from '../../hooks/useServices';
import { ChoiceRow } from './ChoiceRow';

export function SyncSettings(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useAppStore('configuration', (state) => state.settings);
  const { mutate: saveSettings } = useSaveMutation((changes: Partial<Settings>) =>
    services.settings.updateSettings(changes),
  );
  const intervalOptions = INTERVAL_MINUTES_OPTIONS.map((minutes) => ({
    value: minutes,
    label:
      minutes < minutesInHour
        ? t('settings.interval.minutes', { count: minutes })
        : t('settings.interval.hours', { count: minutes / minutesInHour }),
  }));
  return (
    <RowGroup>
      <ChoiceRow
        title={t('settings.interval.title')}
        hint={t('settings.interval.hint')}
        icon={Timer}
        options={intervalOptions}
        selectedValue={settings.intervalMinutes}
        onSelect={(intervalMinutes) => saveSettings({ intervalMinutes })}
      />
      <SwitchRow
        title={t('settings.wifiOnly.title')}
        subtitle={t(settings.wifiOnly ? 'settings.wifiOnly.on' : 'settings.wifiOnly.off')}
        icon={Wifi}
        isOn={settings.wifiOnly}
        onChange={(wifiOnly) => saveSettings({ wifiOnly })}
      />
      <SwitchRow
        title={t('settings.chargingOnly.title')}
        subtitle={t('settings.chargingOnly.subtitle')}
        icon={BatteryCharging}
        isOn={settings.chargingOnly}
        onChange={(chargingOnly) => saveSettings({ chargingOnly })}
      />
    </RowGroup>
  );
}
