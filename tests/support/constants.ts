/** When a test starts unless it says otherwise: a Tuesday, at 07:00 in São Paulo. */
export const DEFAULT_NOW = '2027-01-12T10:00:00.000Z';
