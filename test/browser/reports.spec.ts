import { MINUTE } from '@spanlight/shared';
import { MODERATOR_EMAIL } from '../../dev/simulator/protocol';
import { mailedCode } from '../support/moderator';
import { expect, test } from './support/fixtures';

const AT_THE_BRIDGE = { path: '/bridge/s-miami-ave' };

async function joinIn(phone, way = 'Report') {
  await phone.tap(way);
  await phone.finishSignIn();
  await phone.tap("I'm 13 or older");
  await phone.tap('I accept these rules');
}

async function reportUp(phone, outcome = 'Waiting for a second driver') {
  await phone.tap('Bridge is up');
  await phone.tap('Send report');
  await phone.sees(outcome);
}

test('check 6: a second driver confirms a report, and no coordinate is sent', async ({
  openPhone,
  world,
}) => {
  const first = await openPhone(AT_THE_BRIDGE);
  const sent = [];
  first.page.on('request', request =>
    sent.push(request.url(), request.postData())
  );
  first.page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => sent.push(payload))
  );
  await first.page.reload();
  await joinIn(first);
  await reportUp(first);
  expect(sent.join()).toContain('"nearBridge":true');
  expect(sent.join()).not.toMatch(/25\.7|80\.1/);

  await world.advance(3 * MINUTE);
  const second = await openPhone({
    ...AT_THE_BRIDGE,
    settings: { owner: 'second-driver' },
  });
  await expect(second.part('hero')).toContainText('No recent report');
  await joinIn(second, "Yes, it's up");
  for (const phone of [first, second])
    await expect(phone.heading('Confirmed')).toBeVisible();

  await second.tap('Done');
  await second.choose('Advanced');
  await expect(second.part('hero')).toContainText('Traffic stopped');
  await second.sees('Community: drivers');
});

test('check 7: a lone report expires, and changes nothing', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone({ ...AT_THE_BRIDGE, refusals: [429] });
  await joinIn(phone);
  await reportUp(phone);
  await phone.tap('Done');
  await phone.tap('Report');
  await reportUp(phone, /You can report again at 8:0\d AM/);

  await phone.tap('Back');
  await world.advance(11 * MINUTE);
  await expect(phone.part('hero')).toContainText('No recent report');
  await phone.tap('Report');
  await phone.sees('Expired');
});

for (const [place, words] of [
  ['fremont', 'You are too far away'],
  ['off', 'Location is off'],
  ['imprecise', 'Your location is too imprecise'],
]) {
  test(`reporting is blocked with "${words}"`, async ({ openPhone }) => {
    const phone = await openPhone({ ...AT_THE_BRIDGE, settings: { place } });
    await joinIn(phone);
    await phone.sees(words);
    await expect(phone.button('Bridge is up')).toBeDisabled();
  });
}

test('a moderator suspends a false reporter, who is told why, and reinstates them', async ({
  openPhone,
  world,
}) => {
  await world.advance(3 * MINUTE);
  const driver = await openPhone({ path: '/bridge/brickell' });
  await joinIn(driver);
  await reportUp(driver);
  await world.advance(3 * MINUTE);

  const admin = await openPhone({ path: '/admin', refusals: [401] });
  await admin.page.getByRole('textbox').fill(MODERATOR_EMAIL);
  const code = await mailedCode(world, MODERATOR_EMAIL, () =>
    admin.tap('Send a code')
  );
  for (const [typed, result] of [
    ['00000000', 'That code is wrong'],
    [code, 'Contradicted the feed'],
  ]) {
    await admin.page.getByRole('textbox', { name: 'Code' }).fill(typed);
    await admin.tap('Sign in');
    await admin.sees(result);
  }
  await admin.tap('Suspend');
  await admin.tap('Confirm');
  await admin.sees('Suspended until Jan 18');

  await driver.openBridge('brickell');
  await driver.tap('Report');
  await driver.sees(/A moderator found.*again on Monday, Jan 18/);

  await admin.tap('Reinstate');
  await expect(admin.button('Suspend')).toBeVisible();
  await admin.tap('Dismiss');
  await admin.sees('Nothing here');
  await admin.choose('Log');
  await admin.sees(/Reinstate · #1 Brickell/);
});
