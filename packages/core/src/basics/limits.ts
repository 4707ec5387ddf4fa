export const LIMITS = {
  tripMinM: 200,
  tripMaxM: 30_000,
  driverRangeM: 5_000,
  restaurantRangeM: 7_000,

  quoteValidS: 600,
  offerValidS: 20,
  searchS: 180,
  restaurantAnswerS: 300,
  noShowWaitS: 300,
  readyWithoutDriverS: 900,
  pingEveryS: 5,
  positionFreshS: 60,

  accessTokenS: 900,
  refreshTokenDays: 60,
  resetCodeS: 900,
  resetCodeTries: 5,
  passwordMinChars: 8,
  /** bcrypt ignores whatever follows. */
  passwordMaxBytes: 72,

  nameChars: 80,
  placeTextChars: 300,
  noteChars: 500,
  messageChars: 1_000,
  searchChars: 200,
  savedAddresses: 50,

  itemMinCentavos: 100,
  itemMaxCentavos: 5_000_000,
  itemMaxQty: 99,
  cartLines: 100,
  rateMaxCentavos: 1_000_000,
  photoBytes: 15 * 1024 * 1024,

  pageSize: 20,
  pageMaxSize: 100,
  pingsPerBatch: 500,
  bodyBytes: 100 * 1024,
  outlineBodyBytes: 5 * 1024 * 1024,
  nesting: 16,
} as const;
