// Where things are, and how the checks run a tool.

import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'packages/mobile');
export const MODULES = path.join(ROOT, 'node_modules');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs in the app's folder, as the native builds do, and returns the output. */
export async function run(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: MOBILE,
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Runs one of React Native's own scripts. */
export function runReactNative(
  script: string,
  args: string[]
): Promise<string> {
  return run(process.execPath, [
    path.join(MODULES, 'react-native', script),
    ...args,
  ]);
}

export function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(file, 'utf8')) as T;
}

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function fromRoot(file: string): string {
  return path.relative(ROOT, file).split(path.sep).join('/');
}
