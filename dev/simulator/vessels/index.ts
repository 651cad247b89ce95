// Vessels on the three waterways, heard through a receiver on each.

import { bridgeIdSchema, HOUR, MINUTE } from '@spanlight/shared';
import { z } from 'zod';
import { findBridge } from '../../../packages/server/src/services/bridges/findBridge';
import { halfRaise } from '../../../packages/server/src/services/vessels/approach';
import type { Channel } from '../../../packages/server/src/services/vessels/channel';
import { AGREEING_FIXES } from '../../../packages/server/src/services/vessels/leg';
import { WATERWAYS } from '../../../packages/server/src/services/vessels/waterways';
import type { SimContext, SimPart } from '../part';
import type { Spans } from '../spans';
import { isOnChannel, sail, type Boat } from './boat';
import { everydayTraffic, launch, successorOf, voyageTo } from './fleet';
import { openReceiver } from './receiver';
import { beaconSentence, nameSentence, positionSentence } from './sentences';

/** After a leap of the clock, the vessels from before it are long gone. */
const LEAP = HOUR;

const orderSchema = z.object({
  bridgeId: bridgeIdSchema,
  etaMin: z.number().min(0).default(12),
  speedKn: z.number().min(2).max(30).default(6),
  name: z
    .string()
    .regex(/^[\w .'-]{0,20}$/, 'AIS allows 20 plain letters and digits.')
    .optional(),
});

type TypicalRaiseOf = (bridgeId: string) => Promise<number | null>;

interface SimulatedVessels extends Required<SimPart> {
  /** Moves every vessel up to the clock, and sends its reports. */
  tick(): Promise<void>;
  /** With the server's own figure, a vessel is placed at exactly its ETA. */
  takeTypicalRaisesFrom(source: TypicalRaiseOf): void;
}

function report(boat: Boat): string {
  return nameSentence(boat) + positionSentence(boat);
}

/** Enough reports for the server to time the vessel at once. */
function introduction(boat: Boat): string {
  return report(boat).repeat(AGREEING_FIXES);
}

export async function simulateVessels(
  { clock, router }: SimContext,
  { spans, traffic }: { spans: Spans; traffic: boolean }
): Promise<SimulatedVessels> {
  const freshTraffic = (): Boat[] =>
    traffic ? WATERWAYS.flatMap(everydayTraffic) : [];
  let everyday = freshTraffic();
  let ordered: Boat[] = [];
  let lastTick = clock.now();
  let silent = false;
  let typicalRaiseOf: TypicalRaiseOf = () => Promise.resolve(null);

  function airOver(channel: Channel, say: (boat: Boat) => string): string {
    if (silent) return '';
    const boats = [...everyday, ...ordered].filter(
      boat => boat.channel === channel
    );
    return beaconSentence(channel) + boats.map(say).join('');
  }

  const receivers = await Promise.all(
    WATERWAYS.map(async channel => ({
      channel,
      ...(await openReceiver(() => airOver(channel, introduction))),
    }))
  );

  async function broadcast(say: (boat: Boat) => string): Promise<void> {
    await Promise.all(
      receivers.map(({ channel, send }) => send(airOver(channel, say)))
    );
  }

  function sailOn(): void {
    const now = clock.now();
    const elapsed = now - lastTick;
    lastTick = now;
    if (elapsed > LEAP) {
      everyday = freshTraffic();
      ordered = [];
      return;
    }
    for (const boat of [...everyday, ...ordered])
      sail(boat, spans, { now, elapsed });
    everyday = everyday.map(boat =>
      isOnChannel(boat) ? boat : successorOf(boat)
    );
    ordered = ordered.filter(isOnChannel);
  }

  router.post('/vessels', async (request, response) => {
    const { bridgeId, etaMin, speedKn, name } = orderSchema.parse(request.body);
    const typicalSec = await typicalRaiseOf(findBridge(bridgeId).id);
    const crossesIn = etaMin * MINUTE + halfRaise(typicalSec);
    const boat = launch(voyageTo(bridgeId, { speedKn, crossesIn }), name);
    sailOn();
    ordered.push(boat);
    await broadcast(introduction);
    response.json({ mmsi: boat.mmsi, name: boat.name });
  });

  router.post('/receivers', async (request, response) => {
    silent = z.object({ silent: z.boolean() }).parse(request.body).silent;
    await broadcast(introduction);
    response.json({ silent });
  });

  return {
    settings: {
      AIS_RECEIVERS: receivers
        .map(({ channel, port }) => `${channel.id}=127.0.0.1:${port}`)
        .join(),
    },
    tick() {
      sailOn();
      return broadcast(report);
    },
    takeTypicalRaisesFrom: source => void (typicalRaiseOf = source),
    stop: () => Promise.resolve(receivers.forEach(({ stop }) => stop())),
  };
}
