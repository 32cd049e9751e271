export const CADENCE_WINDOW_MS = 10_000;

/** From a slow walk to a sprint. */
export const MIN_CADENCE_SPM = 70;
export const MAX_CADENCE_SPM = 230;

/** Appends `item`, and drops the items that are more than `maxAgeMs` older than it. */
export function appendToWindow<Item extends { timestampMs: number }>(
  items: Item[],
  item: Item,
  maxAgeMs: number,
): void {
  items.push(item);
  items.splice(
    0,
    items.findIndex(({ timestampMs }) => item.timestampMs - timestampMs <= maxAgeMs),
  );
}
