import { DEFAULT_FILTERS } from '@pairfold/domain';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PairScreenHeader } from '../../components/PairScreenHeader';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Screen, ScrollContent } from '../../components/Screen';
import { usePair } from '../../hooks/usePair';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootScreenProps } from '../../navigation/routes';
import { DiscardGuard } from './DiscardGuard';
import { FilterFields } from './FilterFields';
import { toFilterValues, toPairFilters, type FilterValues } from './filterValues';

export function FiltersScreen({ navigation, route }: RootScreenProps<'Filters'>): ReactElement {
  const { t } = useTranslation();
  const { pairs } = useServices();
  const showSnackbar = useSnackbar();
  const { pairId } = route.params;
  const filters = usePair(pairId)?.filters ?? DEFAULT_FILTERS;
  const { control, formState, handleSubmit } = useForm({ defaultValues: toFilterValues(filters) });
  const saveMutation = useMutation({
    mutationFn: (values: FilterValues) =>
      pairs.updatePair(pairId, { filters: toPairFilters(values) }),
    onSuccess: () => showSnackbar(t('filters.saved')),
  });
  const isSaved = saveMutation.isSuccess;
  const submitForm = handleSubmit((values) => saveMutation.mutate(values));

  // An effect, because DiscardGuard must render with `isSaved` before the screen can close.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<PairScreenHeader pairId={pairId} title={t('filters.title')} />}
      footer={
        <>
          {/* The keyboard would cover a snackbar. */}
          {saveMutation.isError && <SaveFailedNotice />}
          <Button
            label={t('common.save')}
            isDisabled={!formState.isDirty}
            isBusy={saveMutation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ScrollContent>
        <Notice tone="primary" icon={ShieldCheck} message={t('filters.hint')} />
        <FilterFields control={control} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
