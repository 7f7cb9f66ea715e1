import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat, useToday } from '../../hooks/useFormat';
import { addDays } from '../../utilities/dates';
import { isPlanRunning, MIN_WHOLE_ESTIMATE, roundEstimate } from '../../utilities/plans';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { KeyFigures } from '../../widgets/KeyFigures';
import { ProgressStatusChip } from '../../widgets/ProgressStatusChip';
import { Text } from '../../widgets/Text';
import { QueuedSalesNote } from '../sales/QueuedSalesNote';
import { PlanBar } from './PlanBar';
import { usePlanText } from './usePlanText';

const MISSING_VALUE = '–';
const MIN_FORECAST_DAYS = 3;

const hasPlanStarted = plan => plan.status !== 'draft' && plan.elapsedDays > 0;

const hasPlanEnded = (plan, today) => plan.status === 'closed' || today > plan.endDate;

const PlanFigures = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const buildFigure = (key, value, formatValue) => ({
    label: t(`plans.figures.${key}`),
    value: value === null ? MISSING_VALUE : formatValue(value),
  });
  const formatValue = value => format.value(value, plan);
  const formatEstimate = value => formatValue(roundEstimate(value, plan));
  const formatRequirement = value =>
    formatValue(value >= MIN_WHOLE_ESTIMATE ? Math.ceil(value) : value);
  const dailyTarget = buildFigure('dailyTarget', plan.dailyTarget, formatEstimate);
  const average = buildFigure('average', plan.averageDailyValue, formatEstimate);
  const length = buildFigure('days', plan.totalDays, format.number);

  if (!hasPlanStarted(plan)) return <KeyFigures figures={[dailyTarget, length]} />;
  if (hasPlanEnded(plan, today)) return <KeyFigures figures={[dailyTarget, average, length]} />;
  return (
    <KeyFigures
      figures={[
        isPlanRunning(plan)
          ? buildFigure('required', plan.requiredDailyValue, formatRequirement)
          : dailyTarget,
        average,
        buildFigure('forecast', plan.forecastPercent, format.percent),
      ]}
    />
  );
};

/** Says what the figures lack: any sales, recent sales, or enough days for a forecast. */
const CoverageNote = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { lastEntryDate } = plan;
  const hasEnded = hasPlanEnded(plan, today);

  const getMessage = () => {
    if (!lastEntryDate) return t(hasEnded ? 'plans.coverage.none' : 'plans.coverage.noneYet');
    if (lastEntryDate < addDays(today, -1) && lastEntryDate < plan.endDate) {
      return t('plans.coverage.through', { date: format.date(lastEntryDate) });
    }
    const canGetForecast = !hasEnded && plan.totalDays >= MIN_FORECAST_DAYS;
    return canGetForecast && plan.forecastPercent === null && t('plans.coverage.noForecast');
  };
  const message = hasPlanStarted(plan) && getMessage();

  return (
    message && (
      <View style={styles.note}>
        <Icon name="information-outline" size={16} />
        <Text variant="caption" color="secondaryText" style={styles.shrinking}>
          {message}
        </Text>
      </View>
    )
  );
};

const PaceCaptions = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { describeGap, describeTiming } = usePlanText();
  const timing = isPlanRunning(plan)
    ? format.details(
        t('plans.timing.dayOf', {
          day: format.number(plan.elapsedDays),
          total: format.number(plan.totalDays),
        }),
        format.percent(plan.expectedPercent)
      )
    : describeTiming(plan);

  return (
    <View style={styles.row}>
      {plan.progressStatus !== 'not_started' && (
        <Text variant="captionMedium" style={styles.shrinking}>
          {describeGap(plan)}
        </Text>
      )}
      <Text variant="caption" color="secondaryText" style={styles.shrinking}>
        {timing}
      </Text>
    </View>
  );
};

/** Whether the plan will be met, and how much a day that takes. */
export const PlanSummary = ({ plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { describePeriod } = usePlanText();
  const isDraft = plan.status === 'draft';
  const target = format.amount(plan.target, plan);

  return (
    <Card>
      <View>
        <View style={[styles.row, styles.headline]}>
          <Text variant={isDraft ? 'headline' : 'display'} style={styles.shrinking}>
            {isDraft ? target : format.percent(plan.fulfilmentPercent)}
          </Text>
          <ProgressStatusChip status={plan.progressStatus} />
        </View>
        <Text color="secondaryText">
          {!isDraft && <Text variant="bodyStrong">{format.value(plan.actual, plan)} </Text>}
          {isDraft
            ? format.details(t('plans.form.target'), describePeriod(plan))
            : t('plans.ofTarget', { target })}
        </Text>
      </View>
      <QueuedSalesNote plan={plan} />
      {!isDraft && <PlanBar plan={plan} />}
      {!isDraft && <PaceCaptions plan={plan} />}
      <View style={styles.divider} />
      <PlanFigures plan={plan} />
      <CoverageNote plan={plan} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  headline: { marginBottom: spacing.xs, rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
  divider: { backgroundColor: colors.border, height: 1, marginVertical: spacing.xs },
  note: { alignItems: 'center', flexDirection: 'row', gap: 6, marginTop: spacing.xs },
});
