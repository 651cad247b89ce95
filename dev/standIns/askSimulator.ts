// One call to the simulator: a GET, or a POST if there is a body.

import type { ErrorReply } from '@spanlight/shared';

export async function askSimulator<Reply>(
  url: string,
  body?: object
): Promise<Reply> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply: unknown = JSON.parse((await response.text()) || 'null');
  if (!response.ok) throw new Error((reply as ErrorReply).error.message);
  return reply as Reply;
}
