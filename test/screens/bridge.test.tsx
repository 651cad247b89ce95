import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { pass, startApp } from './startApp';

const OPENED_BY_ALERT = {
  notifications: { launchBridgeId: jest.fn(), onTap: () => () => {} },
};

function startOnFremont(parts = {}) {
  OPENED_BY_ALERT.notifications.launchBridgeId
    .mockResolvedValue(null)
    .mockResolvedValueOnce('fremont');
  return startApp({ ...OPENED_BY_ALERT, ...parts });
}

async function press(name) {
  fireEvent.press(screen.getByText(name));
  await pass(100);
}

it('opens from an alert on a cold start, and announces a change', async () => {
  const { backend } = await startOnFremont();
  act(() => backend.socket.status(backend.setState('fremont', 'up')));
  expect(screen.getByTestId('hero')).toHaveTextContent('Traffic stopped0 min');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Fremont Bridge: Traffic stopped'
  );
});

it.each([
  ['brickell', 'Miami'],
  ['tower', 'Bridge not found'],
])('opens spanlight://bridge/%s', async (id, text) => {
  Linking.getInitialURL.mockResolvedValueOnce(`spanlight://bridge/${id}`);
  await startApp();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows no green for a tapped alert until the server has answered', async () => {
  const { backend, unmount } = await startApp();
  unmount();
  backend.reachable = false;
  await startOnFremont({ backend });
  expect(screen.getByTestId('hero')).toHaveTextContent(/May be outdated/);
});

it('returns to anonymous on a 401', async () => {
  const { backend } = await startOnFremont();
  await press('Star');
  await press('Continue with Google');
  backend.validToken = 'another';
  await press('Starred');
  expect(screen.getByText('You have been signed out.')).toBeOnTheScreen();
  expect(screen.getByText('Star')).toBeOnTheScreen();
});

it('lets no slow refresh undo a star that was set meanwhile', async () => {
  const watch = jest.fn(() => () => {});
  const { backend } = await startOnFremont({ network: { watch } });
  for (const name of ['Star', 'Continue with Google', 'Starred'])
    await press(name);

  const { call } = backend;
  backend.call = async (endpoint, input) => {
    const reply = await call(endpoint, input);
    if (endpoint.method === 'get')
      await new Promise(done => setTimeout(done, 2000));
    return reply;
  };
  const [onNetwork] = watch.mock.lastCall;
  act(() => [false, true].forEach(online => onNetwork(online)));
  await press('Star');
  await pass(2500);
  expect(screen.getByText('Starred')).toBeOnTheScreen();
});

it('shows a way back from a screen that throws', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await startOnFremont({
    Stream() {
      throw new Error('The player broke');
    },
  });
  await press('Advanced');
  await press('Back to the start');
  await pass(200);
  expect(screen.getByTestId('row-ballard')).toBeOnTheScreen();
  logged.mockRestore();
});
