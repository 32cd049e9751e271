import { parseDecimal, parseDurationS, parseHeightCm } from './parse-input';

describe('parseDecimal', () => {
  it.each(['93,5', '93.5', ' 93,5 ', '93,5 KG'])('reads %j as 93.5', (text) => {
    expect(parseDecimal(text)).toBe(93.5);
  });

  it.each(['', 'abc', '1,2,3', '-5', '1e3'])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseHeightCm', () => {
  it.each(['1,70', '1.7', '170', '170 cm', '1,70m'])('reads %j as 170 cm', (text) => {
    expect(parseHeightCm(text)).toBe(170);
  });
});

describe('parseDurationS', () => {
  it.each([
    ['25:48', 1548],
    [' 25 : 48 ', 1548],
    ['25,48', 1548],
    ['1:05:30', 3930],
    ['25', 1500],
    ['25 MIN', 1500],
    ['1h05', 3900],
    ['1h05min30s', 3930],
    ['90:00', 5400],
  ])('reads %j as %i s', (text, expectedS) => {
    expect(parseDurationS(text)).toBe(expectedS);
  });

  it.each(['', '25:75', '1:75:00', 'rápido', '25,5'])('rejects %j', (text) => {
    expect(parseDurationS(text)).toBeNull();
  });
});
