import { getBaseName, getParentPath, joinPath, type ConflictChoice } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { getFileIcon } from '../../components/fileIcons';
import { InlineRow } from '../../components/InlineRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLastDefined } from '../../hooks/useLastDefined';
import { usePair } from '../../hooks/usePair';
import { usePairLabels } from '../../hooks/usePairLabels';
import { useServices } from '../../hooks/useServices';
import { Checkbox } from './Checkbox';
import { ConflictChoices } from './ConflictChoices';
import { ConflictVersions } from './ConflictVersions';
import { useCooldown } from './useCooldown';

/** A double tap, or a tap aimed at the screen behind, must not answer an unseen conflict. */
const ANSWER_COOLDOWN_MS = 400;

/** Mounted once above all screens, and open while the prompt store holds a conflict. */
export function ConflictSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { decisions } = useServices();
  const { getPairName } = usePairLabels();
  const activePrompt = useAppStore('prompts', (state) => state.conflictPrompt);
  const prompt = useLastDefined(activePrompt);
  const pair = usePair(prompt?.pairId);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const isCoolingDown = useCooldown(activePrompt?.conflict, ANSWER_COOLDOWN_MS);
  if (prompt === null) {
    return null;
  }

  const { conflict, conflictIndex, conflictCount } = prompt;
  const { relativePath, local, remote } = conflict;
  const position = t('common.ratio', { value: conflictIndex + 1, total: conflictCount });

  function submitChoice(choice: ConflictChoice): void {
    decisions.answerConflict(choice, appliesToAll);
    // Another pair's conflicts can follow at once, and must not inherit the checkbox.
    setAppliesToAll(false);
  }

  function dismissSheet(): void {
    decisions.dismissConflicts();
    setAppliesToAll(false);
  }

  return (
    <BottomSheet
      isVisible={activePrompt !== null}
      onDismiss={dismissSheet}
      title={local && remote ? t('conflict.title') : t('conflict.deletedTitle')}
      accessory={conflictCount > 1 && <Badge tone="warning" label={position} />}
      footer={
        <View style={styles.footer}>
          <Checkbox
            label={t('conflict.applyToAll')}
            isChecked={appliesToAll}
            onChange={setAppliesToAll}
          />
          <Button
            label={t('conflict.skip')}
            variant="tonal"
            tone="neutral"
            isDisabled={isCoolingDown}
            onPress={() => submitChoice('skip')}
          />
        </View>
      }
    >
      <InlineRow
        icon={getFileIcon(relativePath)}
        tone="warning"
        title={getBaseName(relativePath)}
        subtitle={joinPath(pair ? getPairName(pair) : '', getParentPath(relativePath))}
      />
      <ConflictVersions local={local} remote={remote} />
      <ConflictChoices conflict={conflict} isDisabled={isCoolingDown} onChoose={submitChoice} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
