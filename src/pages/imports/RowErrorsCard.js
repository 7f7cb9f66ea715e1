import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { StripedListCard } from './StripedListCard';

export const RowErrorsCard = ({ rows: { errors, invalidCount, skippedCount } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const withheldCount = skippedCount - invalidCount;

  const describeError = ({ code, message, params }) => {
    const dates = params.date && {
      date: format.date(params.date, 'long'),
      period: format.period(params.startDate, params.endDate),
    };
    const replace = { ...params, ...dates };
    return t(`imports.rowErrors.${code}`, { replace, defaultValue: message });
  };

  return (
    <StripedListCard
      title={t('imports.rowsToFix')}
      rows={errors.map(error => ({
        key: error.row,
        label: t('imports.row', { number: error.row }),
        text: describeError(error),
      }))}
      totalCount={invalidCount}
      note={
        withheldCount > 0 &&
        t('imports.withheld', { count: withheldCount, amount: format.number(withheldCount) })
      }
    />
  );
};
