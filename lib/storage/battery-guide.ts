import { z } from 'zod';

import { defineAccountValue } from './account-values';

/** Present once the runner has seen the guide. A run that the system cut short removes it. */
export const batteryGuideSeen = defineAccountValue('batteryGuideSeen', z.literal(true));
