type NumericRow<Required extends string, Optional extends string> = Record<Required, number> &
  Partial<Record<Optional, number>>;

function splitCells(line: string): string[] {
  return line.split(',').map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

/**
 * Reads the named columns, in any order and letter case, and ignores other columns and empty rows.
 * An empty optional cell is left out of its row.
 */
export function parseNumericCsv<Required extends string, Optional extends string = never>(
  text: string,
  requiredColumns: readonly Required[],
  optionalColumns: readonly Optional[] = [],
): NumericRow<Required, Optional>[] {
  const [header = [], ...rows] = text.split(/\r?\n/).map(splitCells);
  const columns = [...requiredColumns, ...optionalColumns].map((name, position) => ({
    name,
    isRequired: position < requiredColumns.length,
    index: header.findIndex((cell) => cell.toLowerCase() === name.toLowerCase()),
  }));
  if (columns.some(({ isRequired, index }) => isRequired && index === -1)) {
    throw new Error(`Line 1 must name the comma-separated columns ${requiredColumns.join(',')}.`);
  }
  return rows.flatMap((cells, rowIndex) => {
    if (cells.every((cell) => cell === '')) return [];
    const entries = columns.flatMap(({ name, isRequired, index }) => {
      const cell = cells[index] ?? '';
      if (cell === '' && !isRequired) return [];
      if (cell === '' || !Number.isFinite(Number(cell))) {
        throw new Error(`Line ${rowIndex + 2}: ${name} must be a number, but is "${cell}".`);
      }
      return [[name, Number(cell)]];
    });
    return [Object.fromEntries(entries) as NumericRow<Required, Optional>];
  });
}
