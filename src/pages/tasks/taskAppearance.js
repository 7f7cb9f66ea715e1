export const TASK_TYPE_ICONS = {
  display: 'view-grid-outline',
  promo: 'tag-outline',
  training: 'school-outline',
  stock_check: 'package-variant-closed',
};

export const TASK_STATUS_APPEARANCES = {
  new: { icon: 'circle-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-clock', tone: 'info' },
  submitted: { icon: 'eye-outline', tone: 'warning' },
  rejected: { icon: 'close-circle', tone: 'error' },
  approved: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};
