import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { useChainOptions } from '../../hooks/useOptions';
import { usePlatform } from '../../hooks/usePlatform';
import { Chip, ChipBar } from '../../widgets/Chip';
import { OptionChip } from '../../widgets/OptionChip';
import { CUSTOM_PERIOD, DEFAULT_PERIOD, PERIOD_KEYS } from './useStatisticsFilter';

/** @param {'startDate' | 'endDate'} props.name */
const DateChip = ({ name, filter }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { DatePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        hasMenu
        isSelected
        label={t(`statistics.${name}.chip`, { date: format.date(filter.period[name]) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={filter.period[name]}
          language={i18n.language}
          title={t(`statistics.${name}.title`)}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onChange={date => {
            setIsOpen(false);
            filter.selectDate(name, date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** An `OptionChip` whose value is a whole option, so that it outlives the list it came from. */
const RecordChip = ({ option, options, onChange, ...props }) => (
  <OptionChip
    options={options}
    value={option?.value}
    fallbackLabel={option?.label}
    onChange={value => onChange(options.find(item => item.value === value))}
    {...props}
  />
);

/** @param {ReturnType<typeof import('./useStatisticsFilter').useStatisticsFilter>} props.filter */
export const StatisticsFilters = ({ filter, planOptions }) => {
  const { t } = useTranslation();
  const { isSupplierStaff } = usePermissions();
  const chainOptions = useChainOptions().options;
  const periodOptions = PERIOD_KEYS.filter(key => key !== DEFAULT_PERIOD).map(key => ({
    value: key,
    label: t(`statistics.periods.${key}`),
  }));

  return (
    <>
      <ChipBar>
        <OptionChip
          title={t('statistics.period')}
          allLabel={t(`statistics.periods.${DEFAULT_PERIOD}`)}
          options={periodOptions}
          value={filter.periodKey === DEFAULT_PERIOD ? undefined : filter.periodKey}
          onChange={filter.selectPeriod}
        />
        {isSupplierStaff && (
          <RecordChip
            title={t('statistics.chain')}
            allLabel={t('plans.allChains')}
            options={chainOptions}
            option={filter.chain}
            onChange={filter.selectChain}
          />
        )}
        <RecordChip
          title={t('statistics.plan')}
          allLabel={t('statistics.allPlans')}
          options={planOptions}
          option={filter.plan}
          onChange={filter.selectPlan}
        />
      </ChipBar>
      {filter.periodKey === CUSTOM_PERIOD && (
        <ChipBar>
          <DateChip name="startDate" filter={filter} />
          <DateChip name="endDate" filter={filter} />
        </ChipBar>
      )}
    </>
  );
};
