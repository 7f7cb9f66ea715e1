import { useTranslation } from 'react-i18next';

import { StatusChip } from './StatusChip';

const APPEARANCES = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  not_started: { icon: 'calendar-clock', tone: 'info' },
  on_track: { icon: 'check-circle', tone: 'success' },
  behind: { icon: 'alert', tone: 'warning' },
  target_reached: { icon: 'flag-checkered', tone: 'success' },
  target_missed: { icon: 'close-circle', tone: 'error' },
};

export const getProgressTone = status => APPEARANCES[status].tone;

/** @param {?string} props.status A plan's `progressStatus`, which is null for a draft. */
export const ProgressStatusChip = ({ status }) => {
  const { t } = useTranslation();
  const key = status ?? 'draft';
  return <StatusChip label={t(`plans.progress.${key}`)} {...APPEARANCES[key]} />;
};
