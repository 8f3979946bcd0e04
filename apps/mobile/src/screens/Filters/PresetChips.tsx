import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { parsePatterns } from './filterValues';

interface Preset {
  name: 'temporary' | 'videos' | 'system' | 'development';
  patterns: string[];
}

const PRESETS: Preset[] = [
  { name: 'temporary', patterns: ['*.tmp', '*.part', '*.crdownload', '~$*'] },
  { name: 'videos', patterns: ['*.mp4', '*.mov', '*.mkv', '*.webm', '*.3gp', '*.avi'] },
  { name: 'system', patterns: ['.DS_Store', 'Thumbs.db', 'desktop.ini'] },
  { name: 'development', patterns: ['.git/', 'node_modules/'] },
];

interface PresetChipsProps {
  patternsText: string;
  onChange: (patternsText: string) => void;
}

/** Each chip adds its patterns to `patternsText`, or removes them when all are present. */
export function PresetChips({ patternsText, onChange }: PresetChipsProps): ReactElement {
  const { t } = useTranslation();
  const currentPatterns = parsePatterns(patternsText);

  function renderPreset({ name, patterns }: Preset): ReactElement {
    const absentPatterns = patterns.filter((pattern) => !currentPatterns.includes(pattern));
    const isSelected = absentPatterns.length === 0;
    const toggledPatterns = isSelected
      ? currentPatterns.filter((pattern) => !patterns.includes(pattern))
      : [...currentPatterns, ...absentPatterns];
    return (
      <Chip
        key={name}
        role="checkbox"
        label={t(`filters.preset.${name}`)}
        icon={isSelected ? Check : Plus}
        isSelected={isSelected}
        onPress={() => onChange(toggledPatterns.join('\n'))}
      />
    );
  }

  return <ChipRow>{PRESETS.map(renderPreset)}</ChipRow>;
}
