import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Appearance } from '../../components/syncAppearances';
import type { SignInNotice } from '../../stores/appStores';

const NOTICE_APPEARANCES: Record<SignInNotice, Appearance> = {
  cancelled: { icon: Info, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
  drive_scope_missing: { icon: ShieldAlert, tone: 'warning' },
  service_error: { icon: CircleAlert, tone: 'error' },
  refresh_refused: { icon: KeyRound, tone: 'warning' },
};

export function AccountNotice({ notice }: { notice: SignInNotice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...NOTICE_APPEARANCES[notice]}
      title={t(`account.notice.${notice}.title`)}
      message={t(`account.notice.${notice}.message`)}
    />
  );
}
