import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { usePlatform } from '../../hooks/usePlatform';
import { buildReportHtml } from './report/buildReportHtml';

// With the dates and the extension, a file name stays within the file adapter's 60 characters.
const MAX_NAME_LENGTH = 30;

const shortenName = name => [...name].slice(0, MAX_NAME_LENGTH).join('').trim();

/**
 * Creates the PDF of `view` on the phone and opens the share sheet. Dismissing it is no error.
 * @param {import('./report/buildReportHtml').ReportView} view
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
export const useExportReport = view => {
  const { t } = useTranslation();
  const format = useFormat();
  const { pdf, share } = usePlatform();
  const organisationName = useMembership().organisation.name;

  return useAction(async () => {
    const html = buildReportHtml({ ...view, organisationName }, { t, format });
    const fileName = t('statistics.report.fileName', {
      ...view.period,
      name: shortenName(view.chainName ?? t('statistics.title')),
    });
    const { uri } = await pdf.createPdf({ html, fileName });
    await share.shareFile({ uri, name: `${fileName}.pdf`, mime: 'application/pdf' });
  });
};
