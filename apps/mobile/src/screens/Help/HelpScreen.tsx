import { RETENTION_DAYS } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionRow } from './QuestionRow';
import { SyncCheckList } from './SyncCheckList';

const QUESTION_TOPICS = ['syncTypes', 'conflicts', 'deletions', 'delays'] as const;

export function HelpScreen({ navigation }: RootScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const { diagnostics } = useServices();
  const showSnackbar = useSnackbar();
  const shareMutation = useMutation({
    mutationFn: () => diagnostics.shareDiagnostics(),
    onError: () => showSnackbar(t('help.diagnostics.failed')),
  });
  return (
    <Screen header={<ScreenHeader title={t('help.title')} onBack={() => navigation.goBack()} />}>
      <ScrollContent>
        <SyncCheckList />

        <SectionHeader title={t('help.section.questions')} />
        <RowGroup>
          {QUESTION_TOPICS.map((topic) => (
            <QuestionRow
              key={topic}
              question={t(`help.question.${topic}.title`)}
              answer={t(`help.question.${topic}.answer`, { days: RETENTION_DAYS })}
            />
          ))}
        </RowGroup>

        <SectionHeader title={t('help.section.support')} />
        <RowGroup>
          <ListRow
            title={t('help.diagnostics.title')}
            subtitle={t('help.diagnostics.subtitle')}
            icon={Share2}
            hasChevron
            isBusy={shareMutation.isPending}
            onPress={shareMutation.mutate}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
