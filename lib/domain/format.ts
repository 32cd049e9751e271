function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1234.5` with 1 fraction digit is `1.234,5`. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const [integerPart = '', fractionPart] = value.toFixed(fractionDigitCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, '.');
  return fractionPart === undefined ? groupedPart : `${groupedPart},${fractionPart}`;
}

/** `5020` is `5,02`. */
export function formatKm(distanceM: number, fractionDigitCount = 2): string {
  return formatNumber(distanceM / 1000, fractionDigitCount);
}

/** `330` is `5:30` and `3930` is `1:05:30`. */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const MAX_SHOWN_PACE_SEC_PER_KM = 3599;

/** `330` is `5:30`. An unknown pace (null or 0) is a dash. */
export function formatPace(paceSecPerKm: number | null): string {
  if (!paceSecPerKm || paceSecPerKm > MAX_SHOWN_PACE_SEC_PER_KM) return '-:--';
  return formatDuration(paceSecPerKm);
}

export function formatPaceRange(range: { paceMinSec: number; paceMaxSec: number }): string {
  return `${formatPace(range.paceMinSec)}–${formatPace(range.paceMaxSec)}`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
