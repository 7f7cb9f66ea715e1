import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { Card } from '../../widgets/Card';
import { CardNote } from '../../widgets/CardNote';
import { OptionRow } from '../../widgets/OptionRow';
import { SectionHeader } from '../../widgets/SectionHeader';
import { StatusChip } from '../../widgets/StatusChip';

/** A card that stands out while `isOpen`, that is, until the user has decided. */
export const DecisionCard = ({ title, message, isOpen, children }) => {
  const { t } = useTranslation();
  return (
    <Card isFlush style={isOpen && styles.open}>
      {isOpen && (
        <View style={styles.chip}>
          <StatusChip tone="warning" icon="help-circle" label={t('imports.needsAnswer')} />
        </View>
      )}
      <SectionHeader isInset title={title} />
      {Boolean(message) && <CardNote>{message}</CardNote>}
      {children}
    </Card>
  );
};

/** A question with all of its answers in view. */
export const QuestionCard = ({ title, message, options, value, onChange }) => (
  <DecisionCard title={title} message={message} isOpen={!value}>
    <View role="radiogroup" aria-label={title}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          hasDivider
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </DecisionCard>
);

const styles = StyleSheet.create({
  open: { borderColor: colors.behindBar },
  chip: { marginBottom: -spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
