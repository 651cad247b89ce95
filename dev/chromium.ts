// The system's Chromium, and the preview built for it.

import { fileURLToPath } from 'node:url';
import express from 'express';
import which from 'which';
import type { Host } from './host';

const PREVIEW = fileURLToPath(new URL('preview', import.meta.url));
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions(): { executablePath: string; args: string[] } {
  const candidates = process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM to its path.'
    );
  }
  // The browser itself can reach nothing but loopback.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}

export async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await build({ root: PREVIEW });
}

export function servePreview({ app }: Host): void {
  const root = `${PREVIEW}/dist`;
  app.use(express.static(root), (_request, response) =>
    response.sendFile('index.html', { root })
  );
}
