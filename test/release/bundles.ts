// Bundles each entry for both phones as the native builds do, and compiles the
// releases to Hermes bytecode.

import { statSync } from 'node:fs';
import path from 'node:path';
import {
  ADMIN_CODE,
  BULK,
  checkContents,
  STAND_INS,
  type Ban,
} from './contents';
import {
  MOBILE,
  MODULES,
  PLATFORMS,
  ROOT,
  run,
  runReactNative,
  type Platform,
} from './workspace';

const BANS_BY_ENTRY: Record<string, Ban[]> = {
  index: [STAND_INS, ADMIN_CODE, ...BULK],
  'index.admin': [STAND_INS, ...BULK],
};

const HERMES = path.join(
  MODULES,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

async function bundle(
  entry: string,
  platform: Platform,
  output: string,
  options: string[]
): Promise<void> {
  await runReactNative('cli.js', [
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    `--bundle-output=${output}`,
    '--minify=false',
    '--max-workers=2',
    ...options,
  ]);
}

function megabytes(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(2)} MB`;
}

export async function checkReleaseBundles(scratch: string): Promise<string[]> {
  const problems: string[] = [];
  for (const [entry, bans] of Object.entries(BANS_BY_ENTRY)) {
    for (const platform of PLATFORMS) {
      const name = `${entry}.js for ${platform}`;
      const script = path.join(scratch, `${entry}.${platform}.js`);
      const [map, bytecode] = [`${script}.map`, `${script}.hbc`];
      await bundle(path.join(MOBILE, `${entry}.js`), platform, script, [
        '--dev=false',
        `--sourcemap-output=${map}`,
      ]);
      await run(HERMES, [
        '-emit-binary',
        '-O',
        '-w',
        '-output-source-map',
        '-out',
        bytecode,
        script,
      ]);
      console.log(`     ${name}: ${megabytes(bytecode)} of bytecode`);
      problems.push(...checkContents(name, map, bans));
    }
  }
  return problems;
}

/** One platform will do: what differs between them is in the releases too. */
export async function checkDebugBundles(scratch: string): Promise<string[]> {
  const folder = path.join(ROOT, 'dev/phone');
  const output = path.join(scratch, 'debug.js');
  for (const entry of Object.keys(BANS_BY_ENTRY)) {
    await bundle(path.join(folder, `${entry}.ts`), 'android', output, [
      '--dev=true',
      `--config=${path.join(folder, 'metro.config.cjs')}`,
    ]);
  }
  return [];
}
