import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../../widgets/Icon';
import { OptionSheet } from '../../widgets/OptionSheet';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';
import { DecisionCard } from './QuestionCard';

const ChoiceRow = ({ choice, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const textStyle = !isLargeText && styles.text;
  const label = choice.label ?? t(`imports.choices.${choice.key}`);
  const selected = choice.options.find(({ value }) => value === choice.value);
  const text = selected?.label ?? t('common.choose');

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        {!isLargeText && (
          <Text color="secondaryText" style={styles.label}>
            {label}
          </Text>
        )}
        <View style={styles.value}>
          {isLargeText && (
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          )}
          <Text variant="bodyMedium" color={selected ? 'text' : 'primary'} style={textStyle}>
            {text}
          </Text>
          {Boolean(selected?.detail) && (
            <Text variant="caption" color="secondaryText" numberOfLines={1} style={textStyle}>
              {selected.detail}
            </Text>
          )}
          {Boolean(choice.hint) && (
            <Text variant="caption" color="secondaryText" style={textStyle}>
              {choice.hint}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={choice.options}
          value={choice.value}
          onChange={value => value !== choice.value && onChange(choice.applyValue(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** How the file is read. @param {import('./choices').Choice[]} props.choices */
export const ColumnsCard = ({ choices, isOpen, onChange }) => {
  const { t } = useTranslation();
  return (
    <DecisionCard
      title={t(isOpen ? 'imports.questions.columns.title' : 'imports.columns')}
      message={isOpen && t('imports.questions.columns.message')}
      isOpen={isOpen}
    >
      {choices.map(choice => (
        <ChoiceRow key={choice.key} choice={choice} onChange={onChange} />
      ))}
    </DecisionCard>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { marginRight: spacing.md, maxWidth: '42%' },
  value: { flex: 1 },
  text: { textAlign: 'right' },
});
