import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { importApi } from '../../api/importApi';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { PreviewCard } from '../common/PreviewCard';
import { UploadRow } from './UploadRow';

/** The plan's latest uploads. A plan without any has no card. */
export const PlanUploadsCard = ({ plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePagedList(importApi.endpoints.listSalesImports, plan.id);
  if (list.items.length === 0) return null;

  return (
    <PreviewCard
      title={t('imports.history.title')}
      list={list}
      maxRowCount={2}
      renderItem={upload => <UploadRow plan={plan} upload={upload} />}
      onSeeAll={() => navigation.navigate(ROUTES.UPLOAD_HISTORY, { plan })}
    />
  );
};
