import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

const FEATURES = [
  { name: 'files', icon: Images, tone: 'primary' },
  { name: 'automatic', icon: Timer, tone: 'tertiary' },
  { name: 'privacy', icon: ShieldCheck, tone: 'success' },
] as const;

export function FeatureList(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {FEATURES.map(({ name, ...appearance }) => (
        <ListRow
          key={name}
          {...appearance}
          title={t(`account.features.${name}.title`)}
          subtitle={t(`account.features.${name}.subtitle`)}
        />
      ))}
    </RowGroup>
  );
}
