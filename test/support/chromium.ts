// The system's Chromium, and the preview built for it.

import { fileURLToPath } from 'node:url';
import express from 'express';
import which from 'which';

const PREVIEW = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions() {
  const candidates = process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM to its path.'
    );
  }
  // Belt and braces: the browser itself can reach nothing but loopback.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}

export async function buildPreview() {
  const { build } = await import('vite');
  await build({ root: PREVIEW });
}

export function servePreview({ app }) {
  const root = `${PREVIEW}/dist`;
  app.use(express.static(root), (_request, response) =>
    response.sendFile('index.html', { root })
  );
}
