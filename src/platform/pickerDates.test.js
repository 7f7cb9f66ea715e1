import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

const MODULE_URL = pathToFileURL(require.resolve('./pickerDates'));

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `import { toDateString, toLocalNoon } from '${MODULE_URL}'; process.stdout.write(${expression});`;
  return execFileSync(
    process.execPath,
    ['--no-warnings', '--input-type=module', '--eval', script],
    {
      encoding: 'utf8',
      env: { ...process.env, TZ: timeZone },
    }
  );
}

describe.each([
  ['Pacific/Tongatapu', 'GMT+1300'],
  ['Pacific/Pago_Pago', 'GMT-1100'],
])('in %s', (timeZone, offset) => {
  test('the picker opens on 1 March for the value 2027-03-01', () => {
    expect(evaluateInTimeZone(timeZone, "toLocalNoon('2027-03-01').toString()")).toContain(
      `Mar 01 2027 12:00:00 ${offset}`
    );
  });

  test.each(['00:00', '23:59'])('1 March picked at %s stays 1 March', time => {
    expect(evaluateInTimeZone(timeZone, `toDateString(new Date('2027-03-01T${time}'))`)).toBe(
      '2027-03-01'
    );
  });
});
