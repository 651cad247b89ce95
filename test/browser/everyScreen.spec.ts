// Walks through every screen in both themes, both languages, two widths and
// large type. On each, axe must find nothing serious and no text may be cut
// off. With SCREENSHOTS set to a folder, it also saves a picture of each.

import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { MINUTE } from '@spanlight/shared';
import { createInstance } from 'i18next';
import { seedHistory } from '../../dev/seed/history';
import { MODERATOR_EMAIL } from '../../dev/simulator/protocol';
import { mailedCode } from '../support/moderator';
import { expect, test } from './support/fixtures';

// To Node, the app's package is CommonJS.
const load = createRequire(import.meta.url);
const wordsOf = name => load(`../../packages/mobile/src/locales/${name}.ts`);

function translator(lng) {
  const words = {
    translation: wordsOf(lng)[lng],
    ...wordsOf('admin').ADMIN_WORDS[lng],
  };
  const translations = createInstance();
  translations.init({ lng, resources: { [lng]: words } });
  return translations.t;
}

const DEVICES = [
  {
    name: 'light-en-430',
    colorScheme: 'light',
    locale: 'en',
    viewport: { width: 430, height: 900 },
  },
  {
    name: 'dark-es-320',
    colorScheme: 'dark',
    locale: 'es',
    viewport: { width: 320, height: 640 },
    typeScale: 1.2,
  },
];

/** A browser has no large-type setting, so the style sheet is scaled instead. */
function enlargeType(scale) {
  if (globalThis.isEnlarged) return;
  globalThis.isEnlarged = true;
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const size of ['fontSize', 'lineHeight']) {
      if (style?.[size]?.endsWith('px'))
        style[size] = `${parseFloat(style[size]) * scale}px`;
    }
  }
}

function cutOffTexts() {
  return [...document.querySelectorAll('main [dir=auto]')]
    .filter(text => text.checkVisibility() && text.textContent)
    .filter(text => {
      const { left, right } = text.getBoundingClientRect();
      return (
        left < 0 ||
        right > innerWidth ||
        text.scrollWidth > text.clientWidth + 1
      );
    })
    .map(text => text.textContent);
}

for (const { name: deviceName, typeScale = 1, ...device } of DEVICES) {
  const t = translator(device.locale);
  const startsWith = key => new RegExp(`^${t(key)}`);

  function inspector({ page, sees }) {
    return async (name, words) => {
      await sees(words);
      await page.evaluate(enlargeType, typeScale);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect
        .soft([...serious, ...(await page.evaluate(cutOffTexts))], name)
        .toEqual([]);

      const folder = process.env.SCREENSHOTS;
      if (folder)
        await page.screenshot({ path: `${folder}/${deviceName}/${name}.png` });
    };
  }

  test.describe(deviceName, () => {
    test('status screens', async ({ openPhone, world }) => {
      await world.setBridge('fremont', 'up');
      await world.advance(3 * MINUTE);
      const phone = await openPhone(device);
      const inspect = inspector(phone);
      await inspect('home', t('status.up'));
      await phone.tap(/^Ballard/);
      await inspect('bridge-down', t('bridge.alerts'));
      await phone.openBridge('fremont');
      await inspect('bridge-up', t('bridge.tellMe'));
      await phone.choose(t('common.advanced'));
      await inspect('bridge-advanced', t('bridge.camera'));
      await phone.tap(startsWith('pro.features.activity.title'));
      await inspect('teaser', t('pro.see'));
      await phone.tap(t('common.cancel'));
      await phone.openBridge('montlake');
      await phone.tap(t('bridge.seeRules'));
      await inspect('rules', t('rules.ours'));
      await phone.page.goto('/');
      await phone.sees(t('schedule.onRequest'));
      await phone.flip('Airplane mode');
      await world.advance(11 * MINUTE);
      await inspect('home-offline', t('status.stale'));
      await phone.tap(t('settings.title'));
      await phone.tap(t('privacy.title'));
      await inspect('privacy', t('privacy.points.deletion.title'));
    });

    test('account screens', async ({ openPhone }) => {
      const phone = await openPhone({
        ...device,
        path: '/bridge/s-miami-ave',
        settings: { allowsAlerts: false },
      });
      const inspect = inspector(phone);
      await inspect('bridge-unknown', t('status.noReport'));
      await phone.tap(t('bridge.alerts'));
      await inspect('sign-in', t('signIn.pitch'));
      await phone.finishSignIn();
      await inspect('alerts-empty', t('alerts.whenDoYouCross'));
      await phone.tap(t('alerts.starters.mornings'));
      await inspect('alerts-editing', t('alerts.whenUp'));
      await phone.tap(t('alerts.save'));
      await inspect('alerts-saved', t('alerts.blocked'));
      await phone.tap(t('alerts.pause'));
      await inspect('pause', t('alerts.pickDay'));
      await phone.tap(t('alerts.pauseToday'));
      await phone.tap(t('common.back'));
      await phone.tap(t('report.title'));
      await inspect('report-age', t('report.age'));
      await phone.tap(t('report.older'));
      await inspect('report-rules', t('report.accept'));
      await phone.tap(t('report.accept'));
      await inspect('report', t('report.proximity.near'));
      await phone.tap(t('report.up'));
      await phone.tap(t('report.send'));
      await inspect('report-sent', t('report.yours'));
      await phone.page.goto('/');
      await phone.tap(t('settings.title'));
      await inspect('settings', t('settings.signOut'));
      await phone.tap(t('settings.delete'));
      await inspect('delete', t('deletion.subscription'));
    });

    test('Pro screens', async ({ openPhone, world }) => {
      await seedHistory(world.db, world.clock.now() - MINUTE);
      await world.advance(130 * MINUTE);
      await world.sim.post('/vessels', { bridgeId: 'fremont', etaMin: 12 });
      await world.settle();
      const phone = await openPhone({ ...device, path: '/bridge/fremont' });
      const inspect = inspector(phone);
      await phone.choose(t('common.advanced'));
      await phone.tap(startsWith('pro.features.radar.title'));
      await inspect('paywall', t('paywall.renewal'));
      await phone.tap(t('paywall.startTrial', { days: 14 }));
      await phone.finishSignIn();
      await inspect('radar', t('radar.motion.approaching'));
      await phone.openBridge('fremont');
      await phone.part('duration').scrollIntoViewIfNeeded();
      await inspect('bridge-pro', t('pro.next30'));
      await phone.tap(startsWith('pro.features.history.title'));
      await inspect('history-week', t('history.unwatched'));
      await phone.choose(t('history.month'));
      await inspect('history-month', t('history.unwatched'));
    });

    test('admin screens', async ({ openPhone, world }) => {
      await world.advance(3 * MINUTE);
      for (const driver of [1, 2])
        await world.simulator.drivers.report('brickell', 'up', driver);
      await world.advance(3 * MINUTE);
      const phone = await openPhone({ ...device, path: '/admin' });
      const inspect = inspector(phone);
      await inspect('admin-sign-in', t('admin:signIn.text'));
      await phone.page.getByRole('textbox').fill(MODERATOR_EMAIL);
      const code = await mailedCode(world, MODERATOR_EMAIL, () =>
        phone.tap(t('admin:signIn.send'))
      );
      await phone.page
        .getByRole('textbox', { name: t('admin:signIn.code') })
        .fill(code);
      await phone.tap(t('admin:signIn.go'));
      await inspect('admin-flags', t('admin:feedSaid'));
      await phone.button(t('admin:actions.void_strike')).first().click();
      await phone.sees(t('admin:strikes.void'));
      await phone.choose(t('admin:log'));
      await inspect('admin-log', MODERATOR_EMAIL);
    });
  });
}
