import { ALWAYS } from '../support/people';
import { expect, test } from './support/fixtures';

test('check 3: a star leads to Sign-in, and is saved afterwards', async ({
  openPhone,
  world,
}) => {
  const elsewhere = await world.signIn('first-driver', { provider: 'apple' });
  await elsewhere.put('/favorites', { bridgeId: 'brickell', starred: true });

  const phone = await openPhone();
  await phone.tap('Star Fremont Bridge');
  await expect(phone.heading('Sign in')).toBeVisible();
  await phone.finishSignIn('Apple');
  await expect(
    phone.button('Remove the star from Fremont Bridge')
  ).toBeVisible();
  expect((await elsewhere.get('/favorites')).body).toMatchObject([
    { bridgeId: 'brickell' },
    { bridgeId: 'fremont' },
  ]);
});

test('check 11: a deleted account comes back with no stars and no windows', async ({
  openPhone,
  world,
}) => {
  const elsewhere = await world.signIn('first-driver', {
    provider: 'facebook',
  });
  await elsewhere.put('/alert-windows', {
    bridgeId: 'fremont',
    windows: [ALWAYS],
  });
  const phone = await openPhone();
  await phone.signIn('Facebook');
  await expect(phone.heading('Starred')).toBeVisible();

  for (const step of [
    'Settings',
    'Delete account',
    'Continue',
    'Delete permanently',
  ])
    await phone.tap(step);
  await phone.sees('Your account is deleted.');
  await phone.tap('Back');
  await phone.signIn('Facebook');
  await expect(phone.heading('Starred')).toBeHidden();
  await (await phone.api()).get('/favorites').expect(200, []);
  await (await phone.api()).get('/alert-windows').expect(200, []);
});

test('check 12: Spanish, chosen on one phone, reaches the alerts of another', async ({
  openPhone,
  world,
}) => {
  const first = await openPhone();
  await first.signIn();
  await (
    await first.api()
  ).put('/alert-windows', { bridgeId: 'fremont', windows: [ALWAYS] });
  await first.tap('Settings');
  await first.choose('Español');
  await first.sees('Ajustes');

  const second = await openPhone({ settings: { platform: 'android' } });
  await second.tap('Star Ballard Bridge');
  await second.finishSignIn();
  await second.sees('Favoritos');
  await world.setBridge('fremont', 'up');
  expect(await second.pushes()).toMatchObject([
    { platform: 'android', title: 'Fremont Bridge está levantado' },
  ]);
  await expect(second.part('push')).toContainText('Tráfico detenido');
});

test('a sign-in that is cancelled or unreachable leaves the user anonymous', async ({
  openPhone,
}) => {
  const phone = await openPhone({ settings: { cancelsSignIn: true } });
  await phone.tap('Star Fremont Bridge');
  await phone.tap(/Google/);
  await expect(phone.heading('Sign in')).toBeVisible();

  await phone.flip('Cancels the sign-in');
  await phone.flip('Airplane mode');
  await phone.tap(/Google/);
  await phone.sees("Can't reach Spanlight");
  await phone.flip('Airplane mode');
  await phone.tap('Retry');
  await expect(
    phone.button('Remove the star from Fremont Bridge')
  ).toBeVisible();
});
