/** Returns the period and the store count of an upload or its preview: "8–14 March", "24 stores". */
export const describeCoverage = ({ firstDate, lastDate, storeCount }, t, format) => [
  format.period(firstDate, lastDate),
  t('imports.storeCount', { count: storeCount, amount: format.number(storeCount) }),
];
