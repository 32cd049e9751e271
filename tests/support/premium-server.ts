import { createFakeFunctionsService } from '@/dev/functions.fake';
import { preparePurchaseContract, reportPurchaseContract } from '@/types/functions/premium';
import { syncPullContract } from '@/types/functions/sync';
import { RECORD_FORMAT_VERSION, SINGLETON_ID } from '@/types/records';

import { createEntitlement } from './premium';

export const ACCOUNT_TOKEN = '5b1f0c5e-3c1d-4f0a-9a57-0d1c2e3f4a5b';

/** Fake functions that grant a trial for any purchase. `publish` puts a record in the next pull. */
export function createPremiumServer() {
  const functions = createFakeFunctionsService();
  const records = [];
  let lastCursor = 5000;

  const publish = (collection, data) => {
    lastCursor += 1;
    const id = data.id ?? SINGLETON_ID;
    records.push({
      formatVersion: RECORD_FORMAT_VERSION,
      collection,
      id,
      data,
      cursor: lastCursor,
    });
  };

  const grantTrial = () => {
    publish(
      'entitlement',
      createEntitlement({ tier: 'trial', expiresAt: '2027-01-19T10:00:00.000Z' }),
    );
    return { outcome: 'active' };
  };

  functions.setHandler(syncPullContract, ({ epoch, cursor }) => ({
    epoch,
    cursor: lastCursor,
    records: records.filter((record) => record.cursor > cursor),
    hasMore: false,
  }));
  functions.setHandler(preparePurchaseContract, () => ({
    accountToken: ACCOUNT_TOKEN,
    isTrialAllowed: true,
  }));
  functions.setHandler(reportPurchaseContract, grantTrial);
  return { functions, publish, grantTrial };
}
