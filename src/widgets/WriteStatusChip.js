import { useTranslation } from 'react-i18next';

import { StatusChip } from './StatusChip';

const APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

/** The "Pending" or "Not sent" badge of a queued write. A sent write has none. */
export const WriteStatusChip = ({ status }) => {
  const { t } = useTranslation();
  const appearance = APPEARANCES[status];
  return appearance ? <StatusChip label={t(`sync.status.${status}`)} {...appearance} /> : null;
};
