import { type Product, productSchema, STORE_PRODUCT_IDS } from '@/types/premium';

export function findProduct(storeProductId: string): Product | undefined {
  return productSchema.options.find((product) => STORE_PRODUCT_IDS[product] === storeProductId);
}
