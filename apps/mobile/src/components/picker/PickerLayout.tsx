import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface DirectoryActions {
  /** Null while the open directory cannot be selected, which disables both buttons. */
  directoryName: string | null;
  onSelect: () => void;
  /** Undefined on read-only storage. */
  onNewDirectory: (() => void) | undefined;
}

interface PickerLayoutProps extends PropsWithChildren {
  title: string;
  stepNumber: number;
  actions?: DirectoryActions;
}

/** The header and the Select button that both directory pickers share. */
export function PickerLayout({
  title,
  stepNumber,
  actions,
  children,
}: PickerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const name = actions?.directoryName ?? null;
  const newDirectoryButton = actions?.onNewDirectory && (
    <Button
      label={t('common.newDirectory.title')}
      icon={FolderPlus}
      isIconOnly
      variant="tonal"
      isDisabled={name === null}
      onPress={actions.onNewDirectory}
    />
  );
  const selectButton = actions && (
    <Button
      label={name === null ? t('common.picker.select') : t('common.picker.selectNamed', { name })}
      isLabelPath
      isDisabled={name === null}
      onPress={actions.onSelect}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={t('common.picker.step', { step: stepNumber })}
          onBack={() => navigation.goBack()}
          action={newDirectoryButton}
        />
      }
      footer={selectButton}
    >
      {children}
    </Screen>
  );
}
