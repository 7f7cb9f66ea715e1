import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../navigation/routes';
import { selectUnsentWrites } from '../../selectors/writeQueue';
import { Banner } from '../../widgets/Banner';

/** Leads a removed member to the writes that they had queued. Absent if there are none. */
export const UnsentWritesBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectUnsentWrites).length;

  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t('team.unsentWrites', { count })}
        actionLabel={t('team.accept.view')}
        onAction={() => navigation.navigate(ROUTES.WRITE_QUEUE)}
      />
    )
  );
};
