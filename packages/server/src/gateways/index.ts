// Builds the clients of the outside world from the settings.

import { providerSchema, type Clock } from '@spanlight/shared';
import type { Settings } from '../config/settings';
import type { Feed } from './feeds/feed';
import { floridaFeed } from './feeds/florida';
import { seattleFeed } from './feeds/seattle';
import {
  createIdentityGateway,
  IDENTITY_AUTHORITIES,
  type IdentityAuthorities,
  type IdentityGateway,
} from './identity';
import { smtpMailer, type SendMail } from './mail';
import { createPushGateways, type PushGateways } from './push';
import { regulationSource, type RegulationSource } from './regulations';
import {
  createStoreGateways,
  STORE_AUTHORITIES,
  type StoreAuthorities,
  type StoreGateways,
} from './stores';

/** Whose signatures we trust. These are code, so that no setting widens them. */
export interface Authorities {
  identity: IdentityAuthorities;
  stores: StoreAuthorities;
}

export const REAL_AUTHORITIES: Authorities = {
  identity: IDENTITY_AUTHORITIES,
  stores: STORE_AUTHORITIES,
};

export interface Gateways {
  feeds: Feed[];
  regulations: RegulationSource;
  identity: IdentityGateway;
  push: PushGateways;
  stores: StoreGateways;
  sendMail: SendMail | null;
  /** The parts that lack their settings. */
  off: string[];
}

export function buildGateways(
  settings: Settings,
  authorities: Authorities,
  clock: Clock
): Gateways {
  const { FLORIDA_FEED_URL, SMTP_URL, MAIL_FROM } = settings;
  const identity = createIdentityGateway(settings, authorities.identity, clock);
  const push = createPushGateways(settings, clock);
  const stores = createStoreGateways(settings, authorities.stores, clock);
  const sendMail =
    SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null;

  const optionalParts: [name: string, isOn: unknown][] = [
    ['florida-feed', FLORIDA_FEED_URL],
    ...providerSchema.options.map((provider): [string, boolean] => [
      `${provider}-sign-in`,
      identity.providers.includes(provider),
    ]),
    ['ios-push', push.ios],
    ['android-push', push.android],
    ['mail', sendMail],
    ['app-store', stores.apple],
    ['play-store', stores.google],
    ['vessels', settings.AIS_RECEIVERS.length],
  ];

  return {
    feeds: [
      seattleFeed(settings.SEATTLE_FEED_URL),
      ...(FLORIDA_FEED_URL ? [floridaFeed(FLORIDA_FEED_URL)] : []),
    ],
    regulations: regulationSource(settings.REGULATIONS_URL),
    identity,
    push,
    stores,
    sendMail,
    off: optionalParts.filter(([, isOn]) => !isOn).map(([name]) => name),
  };
}
