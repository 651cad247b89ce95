// Both push gateways, and the record of what they passed on to phones.

import { deviceSchema, type DevicePlatform } from '@spanlight/shared';
import type { SimContext, SimPart } from '../part';
import { apnsProtocol } from './apns';
import { fcmProtocol } from './fcm';
import {
  faultOptionsSchema,
  faultSchema,
  serveGateway,
  type Delivery,
  type Fault,
  type FaultOptions,
  type GatewayServer,
} from './gatewayServer';

const faultRequestSchema = faultOptionsSchema.extend({ fault: faultSchema });

type ReceivedPush = Delivery & { platform: DevicePlatform };

interface SimulatedPush extends Required<SimPart> {
  /** Oldest first. A push that met a fault or was refused is not among them. */
  received(): ReceivedPush[];
  fail(platform: DevicePlatform, fault: Fault, options?: FaultOptions): void;
  /** As when the app is removed from that phone. */
  retire(token: string): void;
  connectionsMade(platform: DevicePlatform): number;
}

export async function simulatePush(
  context: SimContext
): Promise<SimulatedPush> {
  const received: ReceivedPush[] = [];
  const retired = new Set<string>();
  const protocols = {
    ios: apnsProtocol(context.clock),
    android: await fcmProtocol(context),
  };

  function serve(platform: DevicePlatform): Promise<GatewayServer> {
    return serveGateway(protocols[platform], delivery => {
      if (retired.has(delivery.token)) return false;
      received.push({ ...delivery, platform });
      return true;
    });
  }
  const servers = { ios: await serve('ios'), android: await serve('android') };

  context.router.get('/pushes', ({ query: { token } }, reply) => {
    reply.json(received.filter(push => !token || push.token === token));
  });

  context.router.post('/push-gateways/:platform', (request, reply) => {
    const platform = deviceSchema.shape.platform.parse(request.params.platform);
    const { fault, ...options } = faultRequestSchema.parse(request.body);
    servers[platform].fail(fault, options);
    reply.json({ fault });
  });

  return {
    settings: {
      ...protocols.ios.settings,
      ...protocols.android.settings,
      APNS_URL: servers.ios.url,
      FCM_URL: servers.android.url,
    },
    received: () => [...received],
    fail: (platform, fault, options) => servers[platform].fail(fault, options),
    retire: token => void retired.add(token),
    connectionsMade: platform => servers[platform].connectionsMade(),
    async stop() {
      await Promise.all([servers.ios.stop(), servers.android.stop()]);
    },
  };
}
