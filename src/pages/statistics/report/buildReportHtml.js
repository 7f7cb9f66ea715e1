import { colors, tones } from '../../../globalStyles';
import { isPlanRunning } from '../../../utilities/plans';
import { getBarColor } from '../../../widgets/FulfilmentBar';
import { getProgressTone } from '../../../widgets/ProgressStatusChip';
import { AMOUNT_COLUMNS, MISSING_VALUE } from '../statisticsRows';
import { html } from './html';
import { REPORT_CSS } from './reportStyles';

/**
 * What the Statistics page shows: a `buildStatisticsView` result, and the state of the page.
 * @typedef {ReturnType<typeof import('../statisticsRows').buildStatisticsView> & {
 *   tableName: 'plan' | 'chain', tableRows: import('../statisticsRows').StatisticsRow[],
 *   sort: import('../../../utilities/sorting').Sort, period: {startDate: string, endDate: string},
 *   chainName?: string, planName?: string, fetchedAt: number}} ReportView
 */

const SORT_ARROWS = { asc: ' ↑', desc: ' ↓' };
const SUCCESSFUL_STATUSES = ['on_track', 'target_reached'];

const renderFilters = ({ period, chainName, planName, fetchedAt }, { t, format }) => {
  const formatDate = date => format.date(date, 'short', true);
  const fields = [
    ['period', `${formatDate(period.startDate)} – ${formatDate(period.endDate)}`, 'date'],
    ['chain', chainName ?? t('plans.allChains'), ''],
    ['plan', planName ?? t('statistics.allPlans'), ''],
    ['report.figuresAt', format.fullTimestamp(fetchedAt), 'date'],
  ];
  return fields.map(
    ([key, value, className]) =>
      html`<div class="${className}">
        <p class="note">${t(`statistics.${key}`)}</p>
        <p class="strong">${value}</p>
      </div>`
  );
};

const renderHeadlines = ({ rows, taskRates }, { t, format }) => {
  const startedPlans = rows.plan.filter(plan => plan.progressStatus !== 'not_started');
  const successfulPlans = startedPlans.filter(plan =>
    SUCCESSFUL_STATUSES.includes(plan.progressStatus)
  );
  const planHeadline = {
    label: t('statistics.report.plansOnTrack'),
    value: startedPlans.length > 0 ? format.number(successfulPlans.length) : MISSING_VALUE,
    counts: t('statistics.report.startedPlans', {
      count: startedPlans.length,
      amount: format.number(startedPlans.length),
    }),
  };
  return [planHeadline, ...taskRates].map(
    ({ label, value, counts }) =>
      html`<div>
        <p class="figure">${value}</p>
        <p class="strong">${label}</p>
        <p class="note">${counts}</p>
      </div>`
  );
};

const renderName = ({ name, detail }) =>
  html`<td>
    <p class="strong">${name}</p>
    <p class="note">${detail}</p>
  </td>`;

const renderResult = ({ fulfilmentPercent, progressStatus }, { t, format }) =>
  html`<td class="number">
    <p class="strong">${format.percent(fulfilmentPercent)}</p>
    <p class="status" style="color: ${tones[getProgressTone(progressStatus)].color}">
      ${t(`plans.progress.${progressStatus}`)}
    </p>
  </td>`;

// SVG, because a print renderer may drop CSS backgrounds.
const renderBar = (row, { t, format }) => {
  const width = Math.min(row.fulfilmentPercent, 100);
  const markerPosition = Math.min(row.expectedPercent, 99.4);
  return html`<td class="bar">
    <svg width="100%" height="16">
      <rect y="3" width="100%" height="10" rx="5" fill="${colors.mutedSurface}" />
      <rect y="3" width="${width}%" height="10" rx="5" fill="${getBarColor(row.progressStatus)}" />
      ${
        isPlanRunning(row) &&
        html`<rect x="${markerPosition}%" width="2" height="16" fill="${colors.text}" />`
      }
    </svg>
    <p class="note">
      ${format.value(row.actual, row)}
      ${t('plans.ofTarget', { target: format.amount(row.target, row) })}
    </p>
  </td>`;
};

const renderBars = ({ rows }, context) =>
  html`<h2>${context.t('statistics.byChain')}</h2>
    <p class="note">${context.t('statistics.report.marker')}</p>
    <table class="bars">
      ${rows.chain.map(
        row =>
          html`<tr>
            ${renderName(row)} ${renderBar(row, context)} ${renderResult(row, context)}
          </tr>`
      )}
    </table>`;

const renderTable = ({ tableName, tableRows, sort }, context) => {
  const { t, format } = context;
  const renderLabel = (key, label) =>
    label + (key === sort.sortBy ? SORT_ARROWS[sort.sortOrder] : '');
  const renderAmount = (amount, row) =>
    html`<td class="number">
      ${amount === null ? MISSING_VALUE : format.columnValue(amount, row)}
    </td>`;

  return html`<h2>${t(`statistics.report.tables.${tableName}`)}</h2>
    <p class="note">${t('statistics.method')}</p>
    <table class="figures">
      <thead>
        <tr>
          <th>${renderLabel('name', t(`statistics.${tableName}`))}</th>
          ${[...AMOUNT_COLUMNS, 'fulfilmentPercent'].map(
            key => html`<th class="number">${renderLabel(key, t(`statistics.columns.${key}`))}</th>`
          )}
        </tr>
      </thead>
      <tbody>
        ${tableRows.map(
          row =>
            html`<tr>
              ${renderName(row)} ${AMOUNT_COLUMNS.map(key => renderAmount(row[key], row))}
              ${renderResult(row, context)}
            </tr>`
        )}
      </tbody>
    </table>`;
};

/**
 * Returns the report as a self-contained HTML document for A4.
 * @param {ReportView & {organisationName: string}} view
 */
export const buildReportHtml = (view, context) => {
  const { t, format } = context;
  const title = t('statistics.report.title');
  const body =
    view.tableRows.length > 0
      ? [renderBars(view, context), renderTable(view, context)]
      : html`<h2>${t('statistics.empty.title')}</h2>`;

  return html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${{ markup: REPORT_CSS }}
        </style>
      </head>
      <body>
        <header>
          <p class="note">
            ${t('statistics.report.created', { time: format.fullTimestamp(Date.now()) })}
          </p>
          <p class="organisation">${view.organisationName}</p>
          <h1>${title}</h1>
        </header>
        <div class="filters">${renderFilters(view, context)}</div>
        <div class="headlines">${renderHeadlines(view, context)}</div>
        ${body}
      </body>
    </html>`.markup;
};
