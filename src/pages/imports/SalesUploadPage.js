import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importApi } from '../../api/importApi';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../../widgets/Banner';
import { buildColumnChoices, buildFileChoices, buildFormatChoices } from './choices';
import { describeCoverage } from './describeCoverage';
import { ModeCard } from './ModeCard';
import { OutcomeCard } from './OutcomeCard';
import { ProductsCard } from './ProductsCard';
import { RowErrorsCard } from './RowErrorsCard';
import { UploadIntro } from './UploadIntro';
import { UploadPage } from './UploadPage';
import { useUpload } from './useUpload';

const { previewSalesImport, createSalesImport, getSalesTemplate } = importApi.endpoints;
const OUTCOME_FIELDS = { replace: 'ifReplaced', add: 'ifAdded' };

const countChanges = outcome => outcome.newCount + outcome.replacedCount + outcome.addedCount;

/** A preview has the outcome of each mode, so choosing one needs no request. */
const useMode = summary => {
  const [answer, setAnswer] = useState();
  // An answer is about one preview's figures.
  const mode = answer?.summary === summary ? answer?.mode : undefined;
  return {
    mode,
    setMode: value => setAnswer({ summary, mode: value }),
    outcome: summary?.[OUTCOME_FIELDS[mode] ?? 'byDefault'],
  };
};

export const SalesUploadPage = ({ route }) => {
  const { plan } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const upload = useUpload({
    id: plan.id,
    previewEndpoint: previewSalesImport,
    commitEndpoint: createSalesImport,
  });
  const { preview, options } = upload;
  const summary = preview?.summary;
  const { mode, setMode, outcome } = useMode(summary);
  const hasChanges = outcome ? countChanges(outcome) > 0 : undefined;

  const roles = [
    { role: 'store' },
    { role: 'date' },
    { role: 'value', label: t(`imports.metrics.${plan.metric}`) },
    { role: 'product', isOptional: true },
  ];
  const choices = preview && [
    ...buildColumnChoices(upload, roles, t),
    ...buildFormatChoices(upload, t, format),
    ...buildFileChoices(upload, t),
  ];
  const fileDetails = summary?.firstDate ? describeCoverage(summary, t, format) : [];

  const describeResult = ({ upload: saved }) =>
    saved
      ? t('imports.sales.saved', {
          count: saved.entryCount,
          amount: format.number(saved.entryCount),
        })
      : t('imports.sales.unchanged');

  return (
    <UploadPage
      title={t('imports.sales.title')}
      subtitle={plan.product}
      upload={upload}
      intro={
        <UploadIntro kind="sales" id={plan.id} roles={roles} templateEndpoint={getSalesTemplate} />
      }
      choices={choices}
      fileDetails={fileDetails}
      hasChanges={hasChanges}
      commitFields={{ mode }}
      describeResult={describeResult}
    >
      {hasChanges === false && outcome.unchangedCount > 0 && (
        <Banner icon="check-circle" tone="success" message={t('imports.sales.unchanged')} />
      )}
      {summary && <ModeCard plan={plan} summary={summary} mode={mode} onChange={setMode} />}
      {outcome && <OutcomeCard plan={plan} preview={preview} outcome={outcome} />}
      {preview?.rows && <RowErrorsCard rows={preview.rows} />}
      {preview?.products.length > 0 && (
        <ProductsCard
          products={preview.products}
          planProduct={plan.product}
          onChange={changes =>
            upload.setOptions({ ...options, ...changes, productColumn: preview.productColumn })
          }
        />
      )}
    </UploadPage>
  );
};
