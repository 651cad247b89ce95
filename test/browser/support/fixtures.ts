// Each test gets a world of its own, and as many phones as it asks for. It
// fails on any console error, and on any request that leaves loopback.

import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../../dev/chromium';
import { startWorld } from '../../support/world';
import { phoneOn } from './phone';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async world({}, provide) {
    const world = await startWorld();
    servePreview(world.host);
    await provide(world);
    await world.stop();
  },

  async openPhone({ browser, world }, provide) {
    const faults = [];
    const contexts = [];

    async function openPhone({
      path = '/',
      settings = {},
      refusals = [],
      ...device
    } = {}) {
      const context = await browser.newContext({
        baseURL: world.host.origin,
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Los_Angeles',
        reducedMotion: 'reduce',
        ...device,
      });
      contexts.push(context);
      await context.addInitScript(
        text => (localStorage['simulation.phone'] ??= text),
        JSON.stringify(settings)
      );

      const page = await context.newPage();
      const checkAddress = ({ hostname }) =>
        hostname === '127.0.0.1' || faults.push(`A request to ${hostname}`);
      page.on('request', request => checkAddress(new URL(request.url())));
      page.on('websocket', socket => checkAddress(new URL(socket.url())));
      page.on('pageerror', error => faults.push(error.stack));
      page.on('console', message => {
        // Chromium logs every refusal, also those that a test sets out to get.
        const isWanted = refusals.some(status =>
          message.text().includes(`status of ${status}`)
        );
        if (message.type() === 'error' && !isWanted)
          faults.push(message.text());
      });
      await page.goto(path);
      return phoneOn(page, world);
    }

    await provide(openPhone);
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});
