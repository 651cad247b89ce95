// What one caller may ask of the server. Each is set well above real use.

export const LIMITS = {
  bodyBytes: 64 * 1024,
  requestsPerAccountPerMinute: 600,
  testAlertsPerAccountPerMinute: 6,
  devicesPerAccount: 10,
  sessionsPerAccount: 50,
  socketMessageBytes: 1024,
  socketMessagesPerMinute: 120,
} as const;
