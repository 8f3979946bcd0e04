import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { conditionsStore } from '../device/deviceConditions';
import { SelectRow } from './SelectRow';

export function ConditionsSection(): ReactElement {
  const conditions = useStore(conditionsStore);
  return (
    <section>
      <h2>Phone</h2>
      <SelectRow
        label="Network"
        valuesByLabel={{ 'Wi-Fi': 'unmetered', 'Mobile data': 'metered', Offline: 'offline' }}
        value={conditions.networkStatus}
        onChange={(networkStatus) => conditionsStore.setState({ networkStatus })}
      />
      <SelectRow
        label="Speed"
        valuesByLabel={{ '1 Mbit/s': 1, '20 Mbit/s': 20, '200 Mbit/s': 200, Unlimited: null }}
        value={conditions.megabitsPerSecond}
        onChange={(megabitsPerSecond) => conditionsStore.setState({ megabitsPerSecond })}
      />
      <SelectRow
        label="Storage permission"
        valuesByLabel={{ 'Not asked yet': 'not_requested', Granted: 'granted', Denied: 'denied' }}
        value={conditions.storagePermission}
        onChange={(storagePermission) => conditionsStore.setState({ storagePermission })}
      />
      <SelectRow
        label="SD card"
        valuesByLabel={{ Removed: false, Inserted: true }}
        value={conditions.isSdCardMounted}
        onChange={(isSdCardMounted) => conditionsStore.setState({ isSdCardMounted })}
      />
      <SelectRow
        label="Power"
        valuesByLabel={{ Charging: true, 'On battery': false }}
        value={conditions.isCharging}
        onChange={(isCharging) => conditionsStore.setState({ isCharging })}
      />
    </section>
  );
}
