import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR, MINUTE, SECOND } from '@spanlight/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as words from '../../packages/mobile/src/helpers/statusWords';
import { pass, startApp } from './startApp';

const ballard = () => screen.getByTestId('row-ballard');
const rowIds = () =>
  screen.getAllByTestId(/^row-/).map(row => row.props.testID);

it('reads a row as one sentence', async () => {
  await startApp();
  expect(
    screen.getByLabelText(
      'Ballard Bridge: Traffic flowing, 0 min, Official, just now.'
    )
  ).toBeOnTheScreen();
});

it('redraws one row for one change, and none for a tick of the clock', async () => {
  const { backend } = await startApp();
  const drawn = jest.spyOn(words, 'statusWords');
  act(() => backend.socket.status(backend.setState('ballard', 'up')));
  await pass(5 * SECOND);
  expect(drawn.mock.calls.map(([bridge]) => bridge.id)).toEqual(['ballard']);
});

it('never lets a late event replace a newer one', async () => {
  const { backend } = await startApp();
  const earlier = backend.setState('ballard', 'down');
  act(() => backend.socket.status(backend.setState('ballard', 'up')));
  act(() => backend.socket.status(earlier));
  expect(ballard()).toHaveTextContent(/Traffic stopped/);
});

it('ages while it stays open', async () => {
  await startApp();
  await pass(10 * MINUTE + 2 * SECOND);
  expect(ballard()).toHaveTextContent(/May be outdated/);
  jest.setSystemTime(Date.now() + 50 * MINUTE);
  await pass(SECOND);
  expect(ballard()).toHaveTextContent(/Status unknown/);
});

it.each([-3, 3])(
  'shows right ages on a phone whose clock is %i hours off',
  async hours => {
    await startApp({ clock: { now: () => Date.now() + hours * HOUR } });
    expect(ballard()).toHaveTextContent(/Traffic flowing0 min.*just now/);
  }
);

it('polls every minute while the socket is down, and not while it is up', async () => {
  const { backend } = await startApp();
  act(() => backend.socket.connected());
  backend.setState('ballard', 'up');
  await pass(MINUTE);
  expect(ballard()).toHaveTextContent(/Traffic flowing/);

  act(() => backend.socket.dropped());
  await pass(0);
  expect(ballard()).toHaveTextContent(/Traffic stopped/);
  backend.setState('ballard', 'down');
  await pass(MINUTE);
  expect(ballard()).toHaveTextContent(/Traffic flowing/);
});

it('catches up at once on coming back to the front', async () => {
  AppState.addEventListener.mockClear();
  const { backend } = await startApp();
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state)
      )
    );
    backend.setState('ballard', 'up');
  }
  await pass(0);
  expect(ballard()).toHaveTextContent(/Traffic stopped/);
});

it('shows the saved states before any request answers', async () => {
  const { backend, unmount } = await startApp();
  unmount();
  await startApp({
    backend: { ...backend, call: () => new Promise(() => {}) },
  });
  expect(ballard()).toHaveTextContent(/Traffic flowing/);
});

it('drops a damaged cache, and keeps the preferences', async () => {
  const { backend, unmount } = await startApp();
  fireEvent.press(screen.getByText('Advanced'));
  await pass(0);
  unmount();
  await AsyncStorage.setItem('spanlight.v1.board', '{"statuses": [');
  backend.reachable = false;
  await startApp({ backend });
  expect(screen.getByText("Can't reach Spanlight")).toBeOnTheScreen();

  backend.reachable = true;
  fireEvent.press(screen.getByText('Retry'));
  await pass(100);
  expect(ballard()).toHaveTextContent(/Lake Washington Ship Canal/);
});

it.each([
  [{ lat: 25.7699, lng: -80.19, accuracyM: 10 }, 'row-brickell', 'Nearby'],
  ['denied', 'row-ballard', /Location is off/],
])('sorts by distance if it may (%#)', async (fix, row, text) => {
  await startApp({ locator: { locate: async () => fix } });
  fireEvent.press(screen.getByText('Sort by distance'));
  await pass(100);
  expect(rowIds()).toContain(row);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
