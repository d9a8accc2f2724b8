/** Limits that both the app and the server enforce. */
export const LIMITS = {
  listItems: 1000,
  quantity: 99,
  lineLength: 120,
  nameLength: 200,
  urlLength: 2000,
  messageLength: 1000,
  messagesPerHour: 20,
  photoBytes: 3 * 1024 * 1024,
  sheetsPerLookup: 100,
  scansPerPage: 500,
  shareDays: 30,
  latestProducts: 50,
  latestDays: 7,
  repeatScanMs: 5000,
  signInCodeDigits: 8,
} as const;
