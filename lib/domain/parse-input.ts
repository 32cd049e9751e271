/** Reads `72,5`, `72.5` and ` 72,5 kg `. Returns null when `text` is not a number. */
export function parseDecimal(text: string): number | null {
  const digits = /^(\d+(?:[.,]\d*)?|[.,]\d+)(?:kg|km|cm|m|anos)?$/i.exec(
    text.replace(/\s/g, ''),
  )?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

const MAX_HEIGHT_IN_METRES = 3;

/** The separator tells `1,` from the first digit of `170`. */
export function isHeightInMetres(text: string): boolean {
  return /[.,]/.test(text) && (parseDecimal(text) ?? Infinity) < MAX_HEIGHT_IN_METRES;
}

/** Reads a height in centimetres (`170`) or in metres (`1,70`). */
export function parseHeightCm(text: string): number | null {
  const height = parseDecimal(text);
  if (height === null) return null;
  return Math.round(height < MAX_HEIGHT_IN_METRES ? height * 100 : height);
}

/**
 * Reads `25:48`, `1:05:30`, `25` (minutes), `1h05`, `1h05min30s` and `25min`. A keypad without a
 * colon offers `.` or `,`, so both separate two-digit fields too. Returns null for anything else.
 */
export function parseDurationS(text: string): number | null {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  const match =
    /^(?:(\d+)[:.,])?(\d+)[:.,](\d\d)$/.exec(compactText) ??
    /^(?:(\d+)h)?(?:(\d+)(?:min|m|'|’|$))?(?:(\d+)(?:s|"|”)?)?$/.exec(compactText);
  if (!match || compactText === '') return null;
  const hours = Number(match[1] ?? 0);
  const minutes = Number(match[2] ?? 0);
  const seconds = Number(match[3] ?? 0);
  if (seconds > 59 || (hours > 0 && minutes > 59)) return null;
  return hours * 3600 + minutes * 60 + seconds;
}
