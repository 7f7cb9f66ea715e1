import { findPeriodError, getNextPeriod, getPlanStatus, roundEstimate } from './plans';

test.each([
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-02-01', '2027-02-28', '2027-03-01', '2027-03-31'],
  ['2027-10-01', '2027-12-31', '2028-01-01', '2028-03-31'],
  ['2027-03-10', '2027-03-23', '2027-03-24', '2027-04-06'],
  ['2027-03-01', '2027-03-01', '2027-03-02', '2027-03-02'],
])('the period after %s to %s is %s to %s', (startDate, endDate, nextStartDate, nextEndDate) => {
  expect(getNextPeriod({ startDate, endDate })).toEqual({
    startDate: nextStartDate,
    endDate: nextEndDate,
  });
});

test.each([
  ['2027-03-01', '2027-03-01', undefined],
  ['2027-03-01', '2027-02-28', 'end_before_start'],
  ['2027-03-01', '2030-02-28', undefined],
  ['2027-03-01', '2030-03-01', 'period_too_long'],
  ['2028-02-29', '2031-02-28', undefined],
])('the period %s to %s has the error %s', (startDate, endDate, code) => {
  expect(findPeriodError({ startDate, endDate })?.code).toBe(code);
});

test.each([
  ['2027-03-31', 'active'],
  ['2027-04-01', 'closed'],
])('on %s a plan cached as active until 31 March is %s', (today, status) => {
  expect(getPlanStatus({ status: 'active', closeDate: '2027-03-31' }, today)).toBe(status);
});

test.each([
  [-727.742, -728],
  [16.222, 16.2],
  [0.032, 0.032],
])('an estimate of %d units is shown as %d', (value, expected) => {
  expect(roundEstimate(value, { metric: 'units', decimalPlaces: 3 })).toBe(expected);
});
