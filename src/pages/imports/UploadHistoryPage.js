import { useTranslation } from 'react-i18next';

import { importApi } from '../../api/importApi';
import { usePagedList } from '../../hooks/useResource';
import { EmptyState } from '../../widgets/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { UploadRow } from './UploadRow';

export const UploadHistoryPage = ({ route }) => {
  const { plan } = route.params;
  const { t } = useTranslation();
  const list = usePagedList(importApi.endpoints.listSalesImports, plan.id);

  return (
    <Page title={t('imports.history.title')} subtitle={plan.product} resource={list}>
      <PagedList
        list={list}
        renderItem={upload => <UploadRow plan={plan} upload={upload} />}
        emptyState={
          <EmptyState
            illustration="upload"
            title={t('imports.history.empty.title')}
            message={t('imports.history.empty.message')}
          />
        }
      />
    </Page>
  );
};
