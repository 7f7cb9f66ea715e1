import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';
import { buildTaskSteps } from './taskSteps';

const MARKER_SIZE = 26;
const DONE_MARKER = { icon: 'check', color: colors.onTrackBar };
const ACTIVE_MARKER = { icon: 'circle', iconSize: 12, color: colors.info };
const CURRENT_MARKERS = {
  approved: DONE_MARKER,
  rejected: { icon: 'close', color: colors.error },
  cancelled: { icon: 'cancel', color: colors.secondaryText },
};

const Marker = ({ status, state }) => {
  if (state === 'upcoming') return <View style={[styles.marker, styles.upcomingMarker]} />;
  const {
    icon,
    iconSize = 18,
    color,
  } = state === 'done' ? DONE_MARKER : (CURRENT_MARKERS[status] ?? ACTIVE_MARKER);
  return (
    <View style={[styles.marker, { backgroundColor: color }]}>
      <Icon name={icon} size={iconSize} color={colors.onPrimary} />
    </View>
  );
};

/** The line between `step` and `nextStep`. Beyond either end it is only a spacer. */
const Connector = ({ step, nextStep, style }) => {
  const isDone = step?.state === 'done' && !['upcoming', undefined].includes(nextStep?.state);
  const color = isDone && nextStep.status !== 'cancelled' ? colors.onTrackBar : colors.border;
  return <View style={[style, step && nextStep && { backgroundColor: color }]} />;
};

export const TaskStepper = ({ status, pastStatuses }) => {
  const { t } = useTranslation();
  const steps = buildTaskSteps(status, pastStatuses);
  const isVertical = useIsLargeText();
  const layout = isVertical ? verticalStyles : horizontalStyles;

  return (
    <View
      accessible
      role="img"
      aria-label={t('tasks.statusLabel', { status: t(`tasks.statuses.${status}`) })}
      style={layout.stepper}
    >
      {steps.map((step, index) => (
        <View key={step.status} style={layout.step}>
          <View style={layout.track}>
            <Connector step={steps[index - 1]} nextStep={step} style={layout.connector} />
            <Marker {...step} />
            <Connector step={step} nextStep={steps[index + 1]} style={layout.connector} />
          </View>
          <Text
            variant={step.state === 'current' ? 'captionStrong' : 'caption'}
            color={step.state === 'current' ? 'text' : 'secondaryText'}
            // In a row, the longest label already fills its step on a 320 dp screen.
            {...(!isVertical && { maxFontSizeMultiplier: 1 })}
            style={layout.label}
          >
            {t(`tasks.statuses.${step.status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  upcomingMarker: { borderColor: colors.inputOutline, borderWidth: 2 },
});

const horizontalStyles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginHorizontal: -spacing.md },
  step: { flex: 1, gap: 6 },
  track: { alignItems: 'center', flexDirection: 'row' },
  connector: { flex: 1, height: 2 },
  label: { fontSize: 12, textAlign: 'center' },
});

const verticalStyles = StyleSheet.create({
  stepper: { marginVertical: -spacing.xs },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, minHeight: spacing.sm, width: 2 },
  label: { alignSelf: 'center', flex: 1 },
});
