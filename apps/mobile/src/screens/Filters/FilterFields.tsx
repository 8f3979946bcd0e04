import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { isValidMaxMegabytes, MAX_PATTERNS_LENGTH, type FilterValues } from './filterValues';
import { PresetChips } from './PresetChips';

export function FilterFields({ control }: { control: Control<FilterValues> }): ReactElement {
  const { t } = useTranslation();
  const maxLengthRule = {
    value: MAX_PATTERNS_LENGTH,
    message: t('filters.patterns.tooLong', { maxLength: MAX_PATTERNS_LENGTH }),
  };
  return (
    <>
      <Controller
        control={control}
        name="patternsText"
        rules={{ maxLength: maxLengthRule }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Card>
            <AppText variant="label" color="textSecondary">
              {t('filters.presets')}
            </AppText>
            <PresetChips patternsText={value} onChange={onChange} />
            <TextField
              ref={ref}
              label={t('filters.patterns.label')}
              placeholder={t('filters.patterns.placeholder')}
              hint={t('filters.patterns.hint')}
              errorMessage={fieldState.error?.message}
              value={value}
              onChangeText={onChange}
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.patternsInput}
            />
          </Card>
        )}
      />
      <Controller
        control={control}
        name="maxMegabytesText"
        rules={{ validate: (text) => isValidMaxMegabytes(text) || t('filters.maxSize.invalid') }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Card>
            <TextField
              ref={ref}
              label={t('filters.maxSize.label')}
              placeholder={t('filters.maxSize.placeholder')}
              errorMessage={fieldState.error?.message}
              value={value}
              onChangeText={onChange}
              inputMode="decimal"
            />
          </Card>
        )}
      />
      <Controller
        control={control}
        name="excludeHiddenFiles"
        render={({ field: { value, onChange } }) => (
          <RowGroup>
            <SwitchRow
              title={t('filters.hidden.title')}
              subtitle={t('filters.hidden.subtitle')}
              icon={EyeOff}
              isOn={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  patternsInput: { minHeight: 116, textAlignVertical: 'top' },
});
