import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';

interface AppErrorScreenProps {
  cause: 'unreadable_configuration' | 'newer_version' | 'render_failure';
  onRetry: () => void;
}

export function AppErrorScreen({ cause, onRetry }: AppErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`common.appError.${cause}.title`)}
          message={t(`common.appError.${cause}.message`)}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}
