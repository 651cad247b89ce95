// How Spanlight is registered with the simulated providers.

import type { Provider } from '@spanlight/shared';

export const APPLE_TEAM_ID = 'SIMTEAM001';

export const CLIENT_IDS: Record<Provider, string> = {
  apple: 'app.spanlight',
  google: 'spanlight-sim.apps.example.com',
  facebook: '100000000000001',
};

/** What an Android phone signs in as, on Apple's web page. */
export const APPLE_WEB_CLIENT = {
  id: 'app.spanlight.android',
  redirectUrl: 'https://spanlight.example.com/apple',
};
