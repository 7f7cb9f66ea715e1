import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { taskApi } from '../../api/taskApi';
import { useFormat } from '../../hooks/useFormat';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Banner } from '../../widgets/Banner';

/** Leads to the submitted tasks that the user can approve or reject, if there are any. */
export const ReviewBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const count = useResource(taskApi.endpoints.countTasks, {}).data?.toReviewCount;
  if (!count) return null;

  return (
    <Banner
      icon="clipboard-check-outline"
      message={t('dashboard.toReview', { count, amount: format.number(count) })}
      actionLabel={t('dashboard.review')}
      onAction={() => navigation.navigate(ROUTES.TASKS, { status: 'to_review' })}
    />
  );
};
