import { expect, it } from 'vitest';

import { createCsvFile } from '../../src/lib/csv.ts';

const formatRow = (row) => createCsvFile('Export', [row]).content.toString().slice(1, -2);

it('starts with the UTF-8 byte-order mark', () => {
  expect(createCsvFile('Export', [['ë']]).content.toString('hex')).toBe('efbbbfc3ab0d0a');
});

it.each(['=1+1', '+27', '-1+1', '@SUM(A1)', '=1\n+1'])('keeps the formula %j as text', (text) => {
  expect(formatRow([text])).toBe(`"'${text}"`);
});

it('leaves a negative number a number', () => {
  expect(formatRow([-1.5])).toBe('-1.5');
});

it('quotes a cell with a comma or a quotation mark', () => {
  expect(formatRow(['Botha, "Carli"', null, 3])).toBe('"Botha, ""Carli""",,3');
});
