import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { salesApi } from '../../api/salesApi';
import { spacing } from '../../globalStyles';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { countDaysBetween } from '../../utilities/dates';
import { Card } from '../../widgets/Card';
import { CardNote } from '../../widgets/CardNote';
import { SalesChart } from '../../widgets/chart/SalesChart';
import { buildSeries } from '../../widgets/chart/series';
import { SectionHeader } from '../../widgets/SectionHeader';
import { SegmentedControl } from '../../widgets/SegmentedControl';
import { LoadState } from '../common/LoadState';

const getForecast = ({ status, remainingDays, forecastValue, startDate, lastEntryDate }) =>
  status === 'active' && remainingDays > 0 && forecastValue !== null
    ? { offset: countDaysBetween(startDate, lastEntryDate) + 1, value: forecastValue }
    : undefined;

/** The chart of `plan`, or of one `store` in it, which has no target of its own. */
export const SalesChartCard = ({ plan, store }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRunningTotal, setIsRunningTotal] = useState(false);
  const resource = useResource(salesApi.endpoints.listDailyTotals, {
    planId: plan.id,
    storeId: store?.id,
  });
  const dailyTotals = resource.data?.items;
  const series = useMemo(() => buildSeries(dailyTotals ?? [], plan), [dailyTotals, plan]);
  const forecast = useMemo(() => getForecast(plan), [plan]);
  const hasFigures = series.buckets.some(({ value }) => value !== null);

  const openEntries = period =>
    navigation.navigate(ROUTES.ENTRIES, { planId: plan.id, store, period });

  return (
    <Card isFlush>
      <SectionHeader isInset title={t('sales.chart.title')}>
        {hasFigures && (
          <View style={styles.viewControl}>
            <SegmentedControl
              label={t('sales.chart.view')}
              options={[
                { value: false, label: t(`sales.chart.bars.${series.unit}`) },
                { value: true, label: t('sales.chart.runningTotal') },
              ]}
              value={isRunningTotal}
              onChange={setIsRunningTotal}
            />
          </View>
        )}
      </SectionHeader>
      {!dailyTotals && (
        <View style={(!resource.error || resource.isFetching) && styles.chart}>
          <LoadState isCompact resource={resource} skeleton="chart" />
        </View>
      )}
      {dailyTotals && !hasFigures && (
        <CardNote>
          {t(plan.status === 'closed' ? 'sales.chart.noFigures' : 'sales.chart.empty')}
        </CardNote>
      )}
      {hasFigures && (
        <View style={styles.chart}>
          <SalesChart
            // Each view starts from its own default readout.
            key={isRunningTotal}
            series={series}
            isRunningTotal={isRunningTotal}
            measure={plan}
            target={store ? undefined : plan.target}
            forecast={store ? undefined : forecast}
            onOpenPeriod={openEntries}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  viewControl: { marginVertical: -spacing.sm, maxWidth: '100%' },
  chart: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
