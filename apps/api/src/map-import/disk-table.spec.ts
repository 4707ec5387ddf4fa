import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DiskTable } from './disk-table';

test('finds every row of a table larger than its cache, and none between them', () => {
  const dir = mkdtempSync(join(tmpdir(), 'frp-table-'));
  const table = new DiskTable(join(dir, 'table'));
  const rows = 1_500_003;
  const idOf = (row) => 2 ** 33 + row * 2;
  for (let row = 0; row < rows; row++) table.add(idOf(row), row, -row / 4);

  const sample = Array.from({ length: 8000 }, (_, i) => (i * 509) % rows).concat(
    511,
    512,
    rows - 1,
  );
  expect(sample.map((row) => table.get(idOf(row)))).toEqual(sample.map((row) => [row, -row / 4]));
  expect([0, idOf(511) + 1, idOf(rows)].map((id) => table.get(id))).toEqual(
    Array(3).fill(undefined),
  );
  table.close();
  rmSync(dir, { recursive: true });
});
