import { expect, test } from './support/fixtures';

async function startMorningWindow(phone) {
  await phone.tap(/^Fremont Bridge/);
  await phone.tap('Alerts');
  await phone.finishSignIn();
  await phone.tap('Weekday mornings');
}

const setTime = (phone, label, time) =>
  phone.part('window').getByLabel(label, { exact: true }).fill(time);

test('check 4: a raise alerts inside the window, and not outside it', async ({
  openPhone,
  world,
}) => {
  // A phone in another zone: the window is in the bridge's.
  const phone = await openPhone({ timezoneId: 'Asia/Tokyo' });
  await startMorningWindow(phone);
  await setTime(phone, 'Start', '08:00');
  await phone.tap('Save');
  await phone.sees('Alert windows saved.');
  await phone.sees('Weekdays, 8:00 AM to 9:30 AM');

  await world.jumpTo(Date.parse('2027-01-11T08:15-08:00'));
  await world.setBridge('fremont', 'up');
  expect(await phone.pushes()).toMatchObject([
    {
      title: 'Fremont Bridge is up',
      body: expect.stringContaining('8:15 AM PST'),
    },
  ]);
  await phone.part('push').click();
  await expect(phone.part('hero')).toContainText('Traffic stopped');

  await world.jumpTo(Date.parse('2027-01-11T10:00-08:00'));
  await world.setBridge('fremont', 'down');
  await world.setBridge('fremont', 'up');
  expect(await phone.pushes()).toHaveLength(1);
});

test('check 5: a window that ends before it starts is refused', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startMorningWindow(phone);
  await setTime(phone, 'Start', '10:00');
  await setTime(phone, 'End', '09:00');
  await phone.tap('Save');
  await phone.sees('The end must be after the start.');
  await (await phone.api()).get('/alert-windows').expect(200, []);

  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.part('hero')).toBeVisible();
});

test('five taps set up weekday mornings, which can be tested, paused and removed', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone();
  await startMorningWindow(phone);
  await phone.tap('Save');
  await phone.sees('Alert windows saved.');
  await phone.tap('Send a test alert');
  await expect(phone.part('push')).toContainText('Test alert');

  await phone.tap('Pause alerts');
  await phone.tap('For the rest of today');
  await phone.sees('Alerts are paused until Tuesday, Jan 12');
  await world.setBridge('fremont', 'up');
  expect(await phone.pushes()).toHaveLength(1);

  const other = await openPhone();
  await other.signIn();
  await other.tap('Resume');
  await expect(other.text('Alerts are paused')).toBeHidden();
  await other.tap('Remove the star from Fremont Bridge');
  await other.tap('Remove star and alerts');
  await expect(other.heading('Starred')).toBeHidden();
  await (await phone.api()).get('/alert-windows').expect(200, []);
});

test('"Tell me when it\'s down" alerts once, with no star', async ({
  openPhone,
  world,
}) => {
  await world.setBridge('fremont', 'up');
  const phone = await openPhone({ path: '/bridge/fremont' });
  await phone.tap("Tell me when it's down");
  await phone.finishSignIn();
  await phone.sees("We'll tell you when it's down.");
  await world.setBridge('fremont', 'down');
  await expect(phone.part('push')).toContainText('Fremont Bridge is down');

  await world.setBridge('fremont', 'up');
  await expect(phone.button("Tell me when it's down")).toBeVisible();
  expect(await phone.pushes()).toHaveLength(1);
});
