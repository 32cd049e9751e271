import { type Product, productSchema, type Purchase, type Store } from '@/types/premium';

export const FAKE_TRIAL_DAY_COUNT = 7;

/** The whole state of a fake subscription. It renews until `endedAtMs`. */
export interface FakeSubscription {
  product: Product;
  startedAtMs: number;
  hasTrial: boolean;
  accountToken: string | null;
  endedAtMs?: number;
}

const REFERENCE_PATTERN = /^fake\.(monthly|annual)\.(\d+)\.(trial|paid)\.([\da-f-]*)\.(\d*)$/;

/** The reference carries the subscription, because the dev back end's processes share no memory. */
export function createFakePurchase(
  { product, startedAtMs, hasTrial, accountToken, endedAtMs }: FakeSubscription,
  store: Store = 'googlePlay',
): Purchase {
  const offer = hasTrial ? 'trial' : 'paid';
  const endField = endedAtMs === undefined ? '' : Math.floor(endedAtMs);
  const fields = ['fake', product, Math.floor(startedAtMs), offer, accountToken ?? '', endField];
  return { store, reference: fields.join('.') };
}

export function parseFakePurchase({ reference }: Purchase): FakeSubscription | null {
  const match = REFERENCE_PATTERN.exec(reference);
  if (!match) return null;
  const [, product, startedAtMs, offer, accountToken = '', endedAtMs] = match;
  return {
    product: productSchema.parse(product),
    startedAtMs: Number(startedAtMs),
    hasTrial: offer === 'trial',
    accountToken: accountToken || null,
    endedAtMs: endedAtMs ? Number(endedAtMs) : undefined,
  };
}
