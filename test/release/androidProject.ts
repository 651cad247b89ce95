// The Android project's XML parses, and each flavor has the resources, classes
// and files that it names.

import type { Element } from '@xmldom/xmldom';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, fromRoot, MOBILE } from './workspace';
import { readElements } from './xml';

const ANDROID = path.join(MOBILE, 'android');

/** As XML would name them: "@color/page", "@drawable/mark" or ".push.Service". */
function namesDefinedBy(file: string): string[] {
  const [, className] =
    /\/java\/app\/spanlight(\/.+)\.kt$/.exec(fromRoot(file)) ?? [];
  if (className) return [className.replaceAll('/', '.')];

  const [, kind, name] =
    /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(fromRoot(file)) ?? [];
  if (kind !== 'values') return kind ? [`@${kind}/${name}`] : [];
  return readElements(file).map(
    element => `@${element.tagName}/${element.getAttribute('name')}`
  );
}

function namesUsedBy(element: Element): string[] {
  return [
    element.textContent ?? '',
    ...[...element.attributes].map(({ value }) => value),
  ].filter(value => /^(@[a-z]+\/|\.)[\w.]+$/.test(value));
}

function checkFlavor(flavor: string): string[] {
  const files = ['main', flavor].flatMap(folder =>
    filesUnder(path.join(ANDROID, 'app/src', folder))
  );
  const defined = files.flatMap(namesDefinedBy);
  return files
    .filter(file => file.endsWith('.xml'))
    .flatMap(readElements)
    .flatMap(namesUsedBy)
    .filter(name => !defined.includes(name))
    .map(name => `The ${flavor} flavor has no ${name}.`);
}

function checkGradlePaths(script: string): string[] {
  const file = path.join(ANDROID, script);
  const text = readFileSync(file, 'utf8');
  const nodeModules = /nodeModules = file\("(.+?)"\)/.exec(text)?.[1] ?? '';
  return [...text.matchAll(/(?<!\.)\b(?:file|includeBuild)\("(.+?)"\)/g)]
    .map(([, named = '']) => named.replace('$nodeModules', nodeModules))
    .filter(named => !existsSync(path.join(file, '..', named)))
    .map(named => `${fromRoot(file)} names ${named}, which does not exist.`);
}

export function checkAndroidProject(): string[] {
  return [
    ...['drivers', 'admin'].flatMap(checkFlavor),
    ...['settings.gradle', 'app/build.gradle'].flatMap(checkGradlePaths),
  ];
}
