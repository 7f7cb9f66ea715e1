import { colors } from '../../../globalStyles';

// The PDF renderers cannot load the app's fonts, so the report names the system's.
export const REPORT_CSS = `
@page {
  size: A4; margin: 16mm 14mm;
  @bottom-right {
    color: ${colors.secondaryText}; content: counter(page) ' / ' counter(pages); font: 8pt sans-serif;
  }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${colors.text}; font: 9.5pt/1.35 Inter, Roboto, -apple-system, Helvetica, Arial, sans-serif;
  margin: 0; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
h1, h2, .figure { font-family: 'Roboto Slab', Georgia, serif; font-weight: 700; }
h1 { font-size: 21pt; margin: 2pt 0 0; }
h2 { font-size: 13pt; margin: 20pt 0 4pt; page-break-after: avoid; }
p { margin: 0; }
header .note { float: right; margin-left: 12pt; }
header { border-bottom: 2pt solid ${colors.primary}; padding-bottom: 10pt; }
.organisation { color: ${colors.primary}; font-size: 11pt; font-weight: 600; }
.note { color: ${colors.secondaryText}; font-size: 8.5pt; font-weight: 400; }
h2 + .note { margin-bottom: 6pt; page-break-after: avoid; }
.strong { font-weight: 600; }
.filters, .headlines { display: flex; gap: 10pt; margin-top: 12pt; }
.filters > div { flex: auto; }
.filters > .date { white-space: nowrap; }
.headlines > div {
  border: 1pt solid ${colors.border}; border-radius: 7pt; flex: 1; padding: 9pt 12pt;
}
.figure { font-size: 20pt; }
table { border-collapse: collapse; width: 100%; }
thead { display: table-header-group; }
tr { page-break-inside: avoid; }
th, td { padding: 4.5pt 6pt; text-align: left; }
th { background: ${colors.mutedSurface}; font-size: 8.5pt; font-weight: 600; }
td { border-bottom: 0.5pt solid ${colors.border}; }
.figures tbody tr:nth-child(even) { background: ${colors.tableStripe}; }
.number { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
.status { font-size: 8.5pt; font-weight: 600; white-space: nowrap; }
.bars .bar { width: 42%; }
.bars .number { width: 1%; }
svg { display: block; }
`;
