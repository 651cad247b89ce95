// Lets a crowd share work without a cache. Callers who arrive during a run all
// wait for the next one, so no answer was begun before it was asked for.

export function sharedRuns<Result>(
  work: (key: string) => Promise<Result>
): (key: string) => Promise<Result> {
  const latest = new Map<string, Promise<Result>>();
  const waiting = new Map<string, Promise<Result>>();

  async function runNext(key: string): Promise<Result> {
    await Promise.allSettled([latest.get(key)]);
    waiting.delete(key);
    return work(key);
  }

  return key => {
    const run = waiting.get(key) ?? runNext(key);
    waiting.set(key, run);
    latest.set(key, run);
    return run;
  };
}
