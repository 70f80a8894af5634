import * as fc from 'fast-check';

import { serializeExport } from './exportFormat';
import { parseImport } from './import/parseImport';
import { arbitraryAction } from '../../test/arbitraryActions';
import { applyAction, buildRecords } from '../../test/records';

const arbitraryRecords = fc
  .array(arbitraryAction, { maxLength: 120, size: 'max' })
  .map((calls) => calls.reduce((records, call) => applyAction(records, ...call), buildRecords()));

test('any records built by the actions survive export and import unchanged', async () => {
  const property = fc.asyncProperty(arbitraryRecords, async (records) => {
    const { priceCache, exportStatus, ...expected } = records;

    const { collections } = await parseImport(serializeExport(records, new Date(0)));

    expect(collections).toStrictEqual(expected);
  });

  await fc.assert(property, { numRuns: 300 });
});
