import { createFormatter } from '../../localization/formatter';
import { i18n } from '../../localization/i18n';
import { getDateInZone } from '../../utilities/dates';
import { describeDueDate, getDueSection, isTaskOverdue } from './dueDates';

test.each([
  ['Asia/Tashkent', '2027-03-31T21:30Z', true],
  ['America/Mexico_City', '2027-04-01T02:30Z', false],
])('a task due 31 March in %s at %s: overdue is %s', (timeZone, timestamp, expected) => {
  const task = { status: 'new', dueDate: '2027-03-31' };

  expect(isTaskOverdue(task, getDateInZone(timeZone, timestamp))).toBe(expected);
});

test.each([
  ['new', '2027-03-16', '2 days overdue'],
  ['submitted', '2027-03-17', '1 day overdue'],
  ['new', '2027-03-18', 'Due today'],
  ['new', '2027-03-19', 'Due tomorrow'],
  ['new', '2027-03-24', 'Due Wednesday'],
  ['new', '2027-03-25', 'Due 25 Mar'],
  ['approved', '2027-03-16', 'Due 16 Mar'],
  ['cancelled', '2027-03-16', 'Due 16 Mar'],
])('on Thursday 18 March, a %s task due %s reads "%s"', (status, dueDate, expected) => {
  const today = '2027-03-18';
  const format = createFormatter({ language: 'en', deviceLocale: { timeZone: 'UTC' }, today });
  const t = i18n.getFixedT('en');

  expect(describeDueDate({ status, dueDate }, { today, t, format })).toBe(expected);
});

test.each([
  ['2027-03-17', 'overdue'],
  ['2027-03-18', 'today'],
  ['2027-03-25', 'week'],
  ['2027-03-26', 'later'],
])('on 18 March, an open task due %s is listed under "%s"', (dueDate, expected) => {
  expect(getDueSection({ status: 'new', dueDate }, '2027-03-18')).toBe(expected);
});
