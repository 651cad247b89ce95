// Codegen accepts our module specs, and our native modules have every method of
// the interfaces that it writes.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, MOBILE, runReactNative } from './workspace';

function readAll(folder: string, ending: string): string[] {
  return filesUnder(folder)
    .filter(file => file.endsWith(ending))
    .map(file => readFileSync(file, 'utf8'));
}

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, found = '']) =>
    found.replace(/\s+/g, ' ')
  );
}

function missingMethods(
  spec: string,
  methods: string[],
  sources: string[]
): string[] {
  if (methods.length === 0) return [`Codegen wrote no ${spec}.`];
  const module = sources
    .find(source => source.includes(`: ${spec}`))
    ?.replace(/\s+/g, ' ');
  return methods
    .filter(method => !module?.includes(method))
    .map(method => `Nothing implements "${method}" of ${spec}.`);
}

function checkIos(spec: string, generated: string): string[] {
  const header = readAll(
    path.join(generated, 'build'),
    'SpanlightSpecs.h'
  ).join('');
  const protocol =
    new RegExp(`@protocol ${spec} [^@]*`).exec(header)?.[0] ?? '';
  const methods = captures(protocol, /^(- [^;]*);/gm);
  return missingMethods(
    spec,
    methods,
    readAll(path.join(MOBILE, 'ios/Spanlight'), '.mm')
  );
}

function checkAndroid(spec: string, generated: string): string[] {
  const base = readAll(generated, `${spec}.java`).join('');
  const methods = captures(base, /public abstract \S+ (\w+)\(/g).map(
    name => `override fun ${name}(`
  );
  return missingMethods(
    spec,
    methods,
    readAll(path.join(MOBILE, 'android/app/src'), '.kt')
  );
}

export async function checkCodegen(scratch: string): Promise<string[]> {
  const generated = path.join(scratch, 'codegen');
  await runReactNative('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE}`,
    '--targetPlatform=all',
    `--outputPath=${generated}`,
  ]);
  return filesUnder(path.join(MOBILE, 'src/platform/specs'))
    .map(file => `${path.basename(file, '.ts')}Spec`)
    .flatMap(spec => [
      ...checkIos(spec, generated),
      ...(spec.endsWith('IOSSpec') ? [] : checkAndroid(spec, generated)),
    ]);
}
