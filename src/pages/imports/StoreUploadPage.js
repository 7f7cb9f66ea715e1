import { useTranslation } from 'react-i18next';

import { importApi } from '../../api/importApi';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../../widgets/Banner';
import { Card } from '../../widgets/Card';
import { buildColumnChoices, buildFileChoices } from './choices';
import { CountRow } from './CountRow';
import { RowErrorsCard } from './RowErrorsCard';
import { StripedListCard } from './StripedListCard';
import { UploadIntro } from './UploadIntro';
import { UploadPage } from './UploadPage';
import { useUpload } from './useUpload';

const { previewStoreImport, createStoreImport, getStoreTemplate } = importApi.endpoints;
const ROLES = [
  { role: 'name' },
  { role: 'code', isOptional: true },
  { role: 'city', isOptional: true },
  { role: 'address', isOptional: true },
];

const countChanges = summary => summary.newCount + summary.updatedCount;

const StoreChanges = ({ preview: { summary, rows, newStores, updatedStores } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const buildRow = ({ name, externalCode, city, address }, index) => ({
    key: index,
    label: externalCode ?? t('imports.stores.noCode'),
    text: name,
    detail: format.details(address, city),
  });

  return (
    <>
      {rows.acceptedCount > 0 && countChanges(summary) === 0 && (
        <Banner icon="check-circle" tone="success" message={t('imports.stores.unchanged')} />
      )}
      <Card>
        <CountRow
          counts={[
            { name: 'new', count: summary.newCount },
            { name: 'updated', count: summary.updatedCount },
            { name: 'unchanged', count: summary.unchangedCount },
            { name: 'invalid', count: rows.invalidCount, isProblem: true },
          ]}
        />
      </Card>
      <RowErrorsCard rows={rows} />
      <StripedListCard
        title={t('imports.stores.new')}
        rows={newStores.map(buildRow)}
        totalCount={summary.newCount}
      />
      <StripedListCard
        title={t('imports.stores.updated')}
        rows={updatedStores.map(buildRow)}
        totalCount={summary.updatedCount}
      />
    </>
  );
};

export const StoreUploadPage = ({ route }) => {
  const { id, name } = route.params.chain;
  const { t } = useTranslation();
  const format = useFormat();
  const upload = useUpload({
    id,
    previewEndpoint: previewStoreImport,
    commitEndpoint: createStoreImport,
  });
  const { preview } = upload;

  const describeResult = summary => {
    const count = countChanges(summary);
    return t('imports.stores.saved', { count, amount: format.number(count) });
  };

  return (
    <UploadPage
      title={t('imports.stores.title')}
      subtitle={name}
      upload={upload}
      intro={
        <UploadIntro kind="stores" id={id} roles={ROLES} templateEndpoint={getStoreTemplate} />
      }
      choices={preview && [...buildColumnChoices(upload, ROLES, t), ...buildFileChoices(upload, t)]}
      hasChanges={preview?.summary ? countChanges(preview.summary) > 0 : undefined}
      describeResult={describeResult}
    >
      {preview?.summary && <StoreChanges preview={preview} />}
    </UploadPage>
  );
};
