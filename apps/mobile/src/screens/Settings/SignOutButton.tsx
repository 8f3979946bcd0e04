import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineButton } from '../../components/InlineButton';
import { MutationDialog } from '../../components/MutationDialog';
import { useServices } from '../../hooks/useServices';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <InlineButton
        label={t('settings.signOut.action')}
        compactIcon={LogOut}
        tone="neutral"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MutationDialog
          title={t('settings.signOut.title')}
          icon={LogOut}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          failureMessage={t('settings.signOut.failed')}
          mutationFn={() => account.signOut()}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
