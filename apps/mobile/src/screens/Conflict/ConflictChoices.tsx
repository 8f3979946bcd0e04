import type { Conflict, ConflictChoice } from '@pairfold/domain';
import { spacing } from '@pairfold/theme';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../hooks/useTheme';

interface ConflictChoicesProps {
  conflict: Conflict;
  isDisabled: boolean;
  onChoose: (choice: ConflictChoice) => void;
}

/** Keeping a side on which the file was deleted deletes the other copy, and its row says so. */
export function ConflictChoices({
  conflict,
  isDisabled,
  onChoose,
}: ConflictChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowProps = { disabled: isDisabled, style: [styles.row, { borderColor: colors.outline }] };
  const { local, remote, remoteCopyName } = conflict;
  return (
    <View style={styles.choices}>
      {remoteCopyName !== null && (
        <ListRow
          icon={Copy}
          tone="tertiary"
          title={t('conflict.keepBoth.title')}
          subtitle={t('conflict.keepBoth.effect', { name: remoteCopyName })}
          onPress={() => onChoose('keep_both')}
          {...rowProps}
        />
      )}
      <ListRow
        icon={local ? ArrowUp : Trash2}
        tone={local ? 'primary' : 'error'}
        title={t('conflict.keepLocal.title')}
        subtitle={t(`conflict.keepLocal.${local ? 'effect' : 'deletionEffect'}`)}
        onPress={() => onChoose('keep_local')}
        {...rowProps}
      />
      <ListRow
        icon={remote ? ArrowDown : Trash2}
        tone={remote ? 'success' : 'error'}
        title={t('conflict.keepRemote.title')}
        subtitle={t(`conflict.keepRemote.${remote ? 'effect' : 'deletionEffect'}`)}
        onPress={() => onChoose('keep_remote')}
        {...rowProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.smallGap },
  row: { paddingHorizontal: spacing.gap, borderWidth: 1, borderRadius: 16 },
});
