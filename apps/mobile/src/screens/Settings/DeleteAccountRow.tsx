import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { MutationDialog } from '../../components/MutationDialog';
import { useServices } from '../../hooks/useServices';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.deleteAccount.row')}
        titleColor="error"
        subtitle={t('pair.removal.hint')}
        icon={UserX}
        tone="error"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MutationDialog
          title={t('settings.deleteAccount.title')}
          icon={UserX}
          tone="error"
          message={t('settings.deleteAccount.message')}
          confirmLabel={t('settings.deleteAccount.action')}
          failureMessage={t('settings.deleteAccount.failed')}
          mutationFn={() => account.deleteAccount()}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
