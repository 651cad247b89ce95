// An in-memory backend that serves the 25 bridges, and one fixed user.

import { endpoints, Refusal, restateRule, toIso } from '@spanlight/shared';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';

const UID = '00000000-0000-4000-8000-000000000001';

export function createMemoryBackend() {
  const now = () => toIso(Date.now());
  const user = {
    uid: UID,
    provider: 'google',
    language: 'en',
    viewMode: 'simple',
    ageConfirmed: false,
    underAge: false,
    rulesAcceptedAt: null,
    reportStrikes: 0,
    suspendedUntil: null,
    suspensionReason: null,
    alertsPausedUntil: null,
    createdAt: now(),
  };
  const statuses = {};
  let version = 0;
  let favorites = [];
  let session = null;

  function setState(bridgeId, state) {
    statuses[bridgeId] = {
      bridgeId,
      state,
      since: now(),
      sinceExact: true,
      source: 'official',
      fetchedAt: now(),
      confirmed: true,
      version: ++version,
      unusuallyLong: false,
      disputedUntil: null,
      waitingReport: null,
    };
    return statuses[bridgeId];
  }
  for (const { id } of CATALOG) setState(id, 'down');

  const answers = {
    listBridges: () =>
      CATALOG.map(bridge => ({
        ...bridge,
        hasVesselCoverage: false,
        hasEnoughHistory: false,
        ruleText: restateRule(bridge, 'en'),
        ruleTextSource: 'spanlight',
        ruleTextDate: null,
        ruleUrl: 'https://example.com',
        status: statuses[bridge.id],
      })),
    listStatuses: () => ({
      serverTime: now(),
      statuses: Object.values(statuses),
    }),
    listAds: () => [],
    signIn: () => ({ token: backend.validToken, user }),
    readAccount: () => user,
    readEntitlement: () => ({
      uid: UID,
      pro: false,
      trial: false,
      expiresAt: null,
      store: null,
    }),
    listWindows: () => [],
    listDownWatches: () => [],
    listFavorites: () => favorites,
    changeStar({ body: { bridgeId, starred } }) {
      favorites = favorites.filter(favorite => favorite.bridgeId !== bridgeId);
      if (starred) favorites.push({ uid: UID, bridgeId, createdAt: now() });
      return favorites;
    },
  };

  const backend = {
    validToken: 'fixed-token',
    reachable: true,
    /** The app's end of the socket, which a test speaks into. */
    socket: null,
    setState,
    authorize: token => (session = token),
    async call(endpoint, input) {
      if (!backend.reachable) throw new Error('Unreachable');
      if (endpoint.access !== 'anyone' && session !== backend.validToken) {
        throw new Refusal('unauthorized', 'Signed out');
      }
      const name = Object.keys(endpoints).find(
        key => endpoints[key] === endpoint
      );
      return endpoint.reply.parse(answers[name](input));
    },
    connect(listeners) {
      backend.socket = listeners;
      return { close: () => (backend.socket = null) };
    },
  };
  return backend;
}
