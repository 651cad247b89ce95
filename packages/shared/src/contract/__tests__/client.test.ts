import { afterEach, expect, it, vi } from 'vitest';
import { callOverHttp, endpoints, Refusal } from '../..';

afterEach(() => vi.useRealTimers());

const readAccount = fetch =>
  callOverHttp({ fetch, baseUrl: '', token: 't' }, endpoints.readAccount, {});

it('gives up after ten seconds', async () => {
  vi.useFakeTimers();
  let signal;
  readAccount((_url, request) => new Promise(() => ({ signal } = request)));
  vi.advanceTimersByTime(9999);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

it("does not take a Wi-Fi portal's 401 for being signed out", async () => {
  const call = readAccount(
    async () => new Response('<h1>Log in</h1>', { status: 401 })
  );
  await expect(call).rejects.not.toBeInstanceOf(Refusal);
});
