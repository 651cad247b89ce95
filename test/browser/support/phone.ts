// What a person does with the phone, in the words that they see.

import { expect } from '@playwright/test';
import { clientOf } from '../../support/world';

export function phoneOn(page, world) {
  const screen = page.getByRole('main');
  const visible = locator => locator.filter({ visible: true });
  const button = (name, within = screen) =>
    within.getByRole('button', { name, exact: true });
  const stored = key => page.evaluate(name => localStorage.getItem(name), key);

  const phone = {
    page,
    button,
    tap: (name, within?) => button(name, within).click(),
    choose: name => screen.getByRole('radio', { name }).click(),
    text: words => visible(screen.getByText(words)),
    part: testId => visible(screen.getByTestId(testId)),
    heading: name => screen.getByRole('heading', { name, exact: true }),
    sees: words => expect(phone.text(words).first()).toBeVisible(),
    openBridge: id => page.goto(`/bridge/${id}`),

    /** The API, with this phone's session. */
    api: async () =>
      clientOf(world.apiUrl, await stored('simulation.keystore.driver')),

    async pushes() {
      const token = await stored('simulation.pushToken');
      return (await world.sim.get(`/pushes?token=${token}`)).body;
    },

    /** From the Sign-in screen, until the server has this phone's push token. */
    async finishSignIn(provider = 'Google') {
      const registered = page.waitForResponse('**/device-token');
      await phone.tap(new RegExp(provider));
      await registered;
    },

    async signIn(provider?) {
      await phone.tap('Settings');
      await phone.tap(/^Sign in/);
      await phone.finishSignIn(provider);
      await phone.sees('Sign out');
      await phone.tap('Back');
    },

    async signInAsPro() {
      await phone.signIn();
      const api = await phone.api();
      await world.buyPro({ ...api, uid: (await api.get('/account')).body.uid });
      await page.reload();
      await phone.sees('Ballard Bridge');
      await expect(phone.part('ad')).toBeHidden();
    },

    /** Flips a switch of the simulation's console, which a narrow window hides. */
    async flip(label) {
      await page.getByLabel(label).dispatchEvent('click');
    },
  };
  return phone;
}
