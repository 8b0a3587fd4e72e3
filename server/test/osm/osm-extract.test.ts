import { expect, it } from 'vitest';
import { BUNDLED_EXTRACT_FILE } from '../../src/osm/bundled-data.js';
import { readOsmExtract } from '../../src/osm/osm-extract.js';

it('rejects an extract above the size limit and names the limit', async () => {
  const reading = readOsmExtract(BUNDLED_EXTRACT_FILE, {
    isSelected: () => true,
    maxMegabytes: 0.5,
  });
  await expect(reading).rejects.toThrow('the limit is 0.5 MB');
});

it.each([
  ['a missing file', `${BUNDLED_EXTRACT_FILE}.missing`, 'does not exist'],
  ['a directory', import.meta.dirname, 'is not a file'],
])('rejects %s and names it', async (_name, filePath, reason) => {
  await expect(readOsmExtract(filePath, { isSelected: () => true })).rejects.toThrow(
    `${filePath} ${reason}`,
  );
});

it("reads a selected relation's member ways, which are not selected themselves", async () => {
  const extract = await readOsmExtract(BUNDLED_EXTRACT_FILE, {
    isSelected: (tags, type) => type === 'relation' && tags.building !== undefined,
  });
  expect(extract.ways).toEqual([]);
  expect(extract.memberWays.size).toBeGreaterThan(0);
  expect(extract.positions.size).toBeGreaterThan(extract.memberWays.size);
});
