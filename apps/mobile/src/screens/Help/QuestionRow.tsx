import { spacing } from '@pairfold/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../hooks/useTheme';

interface QuestionRowProps {
  question: string;
  answer: string;
}

export function QuestionRow({ question, answer }: QuestionRowProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Chevron size={20} color={colors.textSecondary} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
