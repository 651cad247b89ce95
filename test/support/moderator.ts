// Makes a moderator, and reads their code from the simulator's inbox.

import { setTimeout as sleep } from 'node:timers/promises';
import { addModerator } from '../../packages/server/src/services/moderation/roster';
import { clientOf } from './world';

export async function mailedCode(
  world,
  email,
  ask = () => world.api.post('/moderation/codes', { email })
) {
  const inbox = async () =>
    (await world.sim.get('/mail')).body.filter(({ to }) => to === email);
  await addModerator(world.db, email, 'en');
  const before = (await inbox()).length;
  await ask();
  while ((await inbox()).length === before) await sleep(25);
  return /\d{8}/.exec((await inbox()).at(-1).text)[0];
}

export async function signInModerator(world, email = 'desk@example.com') {
  const code = await mailedCode(world, email);
  const { body } = await world.api
    .post('/moderation/session', { email, code })
    .expect(200);
  return { ...clientOf(world.apiUrl, body.token), token: body.token };
}
