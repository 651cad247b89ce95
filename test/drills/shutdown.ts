// A process is asked to stop while it sends an alert and answers a request.

import { SECOND } from '@spanlight/shared';
import { expect, it, onTestFinished } from 'vitest';
import { COMMUTERS, eventually, openPhone } from './cluster';
import { openProxy } from './proxy';

const PHONES = 30;

export function shutdownDrills(cluster) {
  it('finishes the work in hand, and its phones move over one by one', async () => {
    const [leaving, staying] = cluster.servers;
    let { port } = leaving;
    async function openRoute() {
      const proxy = await openProxy(() => ({ host: '127.0.0.1', port }));
      onTestFinished(proxy.close);
      return { ...proxy, url: `http://127.0.0.1:${proxy.port}` };
    }
    const balancer = await openRoute();
    const phones = await Promise.all(
      Array.from({ length: PHONES }, () => openPhone(balancer.url))
    );
    // One more has lost its signal, and will never answer a goodbye.
    const tunnel = await openRoute();
    await openPhone(tunnel.url);
    tunnel.silence();

    const leavingReads = table =>
      cluster.senderOf(`from "${table}"`, server => server === leaving);
    await cluster.raise('south-park', COMMUTERS);
    await leavingReads('devices');
    const reply = leaving.api.get('/favorites').then(({ status }) => status);
    await leavingReads('sessions');
    ({ port } = staying);

    expect(await leaving.stop('SIGTERM')).toBe(0);
    expect(await reply).toBe(200);
    const pushes = await cluster.finishedAlert('south-park', COMMUTERS);
    expect(pushes).toHaveLength(COMMUTERS);

    await eventually(() => {
      for (const phone of phones) expect(phone.connectedAt).toHaveLength(2);
    });
    const returns = phones.map(({ connectedAt }) => connectedAt[1]);
    const spread = Math.max(...returns) - Math.min(...returns);
    expect(spread).toBeGreaterThan(SECOND / 2);
  });
}
