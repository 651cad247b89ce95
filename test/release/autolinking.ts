// Autolinking finds every dependency that ships native code.

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  MOBILE,
  MODULES,
  PLATFORMS,
  readJson,
  runReactNative,
  type Platform,
} from './workspace';

interface Links {
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> }
  >;
}

function isNative(name: string): boolean {
  return (
    name !== 'react-native' &&
    readdirSync(path.join(MODULES, name)).some(
      file => file === 'android' || file.endsWith('.podspec')
    )
  );
}

export async function checkAutolinking(): Promise<string[]> {
  const manifest = readJson<{ dependencies: object }>(
    path.join(MOBILE, 'package.json')
  );
  const exceptions = createRequire(import.meta.url)(
    path.join(MOBILE, 'react-native.config.js')
  ) as Links;
  const found = JSON.parse(await runReactNative('cli.js', ['config'])) as Links;

  return Object.keys(manifest.dependencies)
    .filter(isNative)
    .flatMap(name =>
      PLATFORMS.filter(
        platform =>
          exceptions.dependencies[name]?.platforms[platform] !== null &&
          !found.dependencies[name]?.platforms[platform]
      ).map(platform => `${name} is not linked on ${platform}.`)
    );
}
