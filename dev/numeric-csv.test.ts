import { parseNumericCsv } from './numeric-csv';

test.each([
  ['columns in another order', 'y,x\n2,1'],
  ['an index column', ',x,y\n0,1,2'],
  ['capitals and spaces', 'X, Y\n1, 2'],
  ['quoted cells', '"x","y"\n"1","2"'],
  ['a byte order mark and CRLF', '\uFEFFx,y\r\n1,2\r\n'],
  ['empty rows', 'x,y\n\n1,2\n,\n'],
])('reads a file with %s', (_, text) => {
  expect(parseNumericCsv(text, ['x', 'y'])).toEqual([{ x: 1, y: 2 }]);
});

test('leaves out an empty optional cell', () => {
  expect(parseNumericCsv('x,y\n1,\n3,4', ['x'], ['y'])).toStrictEqual([{ x: 1 }, { x: 3, y: 4 }]);
});

test('names the required columns when one is missing', () => {
  expect(() => parseNumericCsv('x;y\n1;2', ['x', 'y'])).toThrow('comma-separated columns x,y');
});

test('names the line, the column and the value that is not a number', () => {
  expect(() => parseNumericCsv('x,y\n1,2\n3,4g', ['x', 'y'])).toThrow(
    'Line 3: y must be a number, but is "4g".',
  );
});
