import { spawnSync } from 'node:child_process';

import { TODAY } from '@/__tests__/support/test-section';

function runScript(fileName) {
  const scriptArguments = [`__tests__/fixtures/rosters/${fileName}`, '--today', TODAY];
  return spawnSync('npm', ['run', '--silent', 'roster:parse', '--', ...scriptArguments], {
    encoding: 'utf8',
  });
}

test('roster:parse prints the youth and the skipped rows as JSON', () => {
  expect(JSON.parse(runScript('quebec-windows-1252.csv').stdout)).toMatchObject({
    youth: [
      { firstName: 'Zoé', lastName: 'Côté', birthDate: '2016-05-03' },
      { firstName: 'Éloïse' },
    ],
    skipped: [{ rowNumber: 4, reason: 'No birth date' }, { rowNumber: 5 }],
  });
});

test('roster:parse exits with 1 and names the cause when dates are ambiguous', () => {
  expect(runScript('ambiguous-dates.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Ambiguous dates: "03/04/2015" in row 2'),
  });
});
