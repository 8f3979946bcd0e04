import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { usePair } from '../hooks/usePair';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useServices } from '../hooks/useServices';

/**
 * Opens the screen of a pressed notification. The caller mounts only while the user is signed in,
 * so a target waits in the store until then.
 */
export function useNotificationTarget(): void {
  const { notifications, decisions } = useServices();
  const navigation = useRootNavigation();
  const target = useAppStore('prompts', (state) => state.notificationTarget);
  const pairId = usePair(target && 'pairId' in target ? target.pairId : undefined)?.id;

  useEffect(() => {
    if (target === null) {
      return;
    }
    notifications.clearTarget();
    if (pairId === undefined) {
      navigation.popTo('Tabs', { screen: 'PairList' });
      return;
    }
    const routeName = target.screen === 'deletion_review' ? 'DeletionReview' : 'PairDetail';
    navigation.navigate(routeName, { pairId }, { pop: true });
    if (target.screen === 'conflicts') {
      decisions.promptConflicts(pairId);
    }
  }, [decisions, navigation, notifications, pairId, target]);
}
