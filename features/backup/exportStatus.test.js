import {
  dismissExportPrompt,
  isExportPromptDue,
  recordExport,
  recordUnexportedChange,
} from './exportStatus';
import { applyAction, buildRecords } from '../../test/records';

const change = (day) => [recordUnexportedChange, day];
const exportData = (day) => [recordExport, day];
const dismiss = (day) => [dismissExportPrompt, day];

test.each([
  ['without a change', [], false],
  ['29 days after the first change', [change('2027-01-02')], false],
  ['30 days after the first change', [change('2027-01-01'), change('2027-01-30')], true],
  ['30 days after an export, without a change', [exportData('2027-01-01')], false],
  [
    '30 days after an export, with a change',
    [exportData('2027-01-01'), change('2027-01-30')],
    true,
  ],
  ['29 days after a dismissal', [change('2026-11-01'), dismiss('2027-01-02')], false],
  ['30 days after a dismissal', [change('2026-11-01'), dismiss('2027-01-01')], true],
])('the prompt is as expected %s', (_description, steps, expected) => {
  const { exportStatus } = steps.reduce(
    (records, [action, day]) => applyAction(records, action, day),
    buildRecords(),
  );

  expect(isExportPromptDue(exportStatus, '2027-01-31')).toBe(expected);
});
