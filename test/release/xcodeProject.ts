// The Xcode project parses, names only files that exist, and compiles every
// source in its folder.

import { parse } from '@bacons/xcode/json';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, fromRoot, MOBILE, readJson } from './workspace';
import { readElements } from './xml';

const IOS = path.join(MOBILE, 'ios');
const PROJECT = path.join(IOS, 'Spanlight.xcodeproj');

/** The file that each of these build settings stands for, from ios/. */
const FILE_OF_SETTING: Record<string, (value: string) => string> = {
  INFOPLIST_FILE: file => file,
  CODE_SIGN_ENTITLEMENTS: file => file,
  SWIFT_OBJC_BRIDGING_HEADER: file => file,
  ENTRY_FILE: file => `../${file}`,
  ASSETCATALOG_COMPILER_APPICON_NAME: name =>
    `Spanlight/Assets.xcassets/${name}.appiconset`,
};

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}
type Objects = Record<string, ProjectObject>;

/** The id and path of a group and all that is in it, leaving out what a build makes. */
function pathsUnder(
  objects: Objects,
  id: string,
  parent: string
): [string, string][] {
  const object = objects[id];
  if (object?.sourceTree !== '<group>' || object.path === 'Pods') return [];
  const own = path.join(parent, object.path ?? '');
  return [
    [id, own],
    ...(object.children ?? []).flatMap(child =>
      pathsUnder(objects, child, own)
    ),
  ];
}

function filesInSettings({ buildSettings = {} }: ProjectObject): string[] {
  return Object.entries(buildSettings)
    .flatMap(([setting, value]) => FILE_OF_SETTING[setting]?.(value) ?? [])
    .map(file => path.join(IOS, file));
}

function imagesInCatalog(contents: string): string[] {
  const { images = [] } = readJson<{ images?: { filename?: string }[] }>(
    contents
  );
  return images.flatMap(({ filename }) =>
    filename ? path.join(contents, '..', filename) : []
  );
}

function fontsInPlist(plist: string): string[] {
  return readElements(plist)
    .map(element => element.textContent ?? '')
    .filter(text => text.endsWith('.ttf'))
    .map(font => path.join(MOBILE, 'src/assets/fonts', font));
}

function checkSchemes(objects: Objects): string[] {
  const known = Object.entries(objects).flatMap(([id, { name }]) => [id, name]);
  return filesUnder(path.join(PROJECT, 'xcshareddata/xcschemes')).flatMap(
    scheme =>
      readElements(scheme)
        .flatMap(
          element =>
            element.getAttribute('buildConfiguration') ??
            element.getAttribute('BlueprintIdentifier') ??
            []
        )
        .filter(named => !known.includes(named))
        .map(
          named =>
            `${fromRoot(scheme)} names ${named}, which the project lacks.`
        )
  );
}

export function checkXcodeProject(): string[] {
  const text = readFileSync(path.join(PROJECT, 'project.pbxproj'), 'utf8');
  const objects = parse(text).objects as Objects;
  const all = Object.values(objects);
  const paths = new Map(
    all.flatMap(({ mainGroup }) =>
      mainGroup ? pathsUnder(objects, mainGroup, IOS) : []
    )
  );
  const onDisk = ['Spanlight', 'SpanlightAdmin'].flatMap(folder =>
    filesUnder(path.join(IOS, folder))
  );
  const matching = (pattern: RegExp): string[] =>
    onDisk.filter(file => pattern.test(file));

  const named = [
    ...paths.values(),
    ...all.flatMap(filesInSettings),
    ...matching(/Contents\.json$/).flatMap(imagesInCatalog),
  ];
  const needed = [
    ...matching(/\.(swift|mm|xcprivacy)$/),
    ...matching(/\.(plist|entitlements|xcprivacy)$/).flatMap(fontsInPlist),
  ];
  const built = all
    .flatMap(({ files = [] }) => files)
    .map(id => paths.get(objects[id]?.fileRef ?? ''));

  return [
    ...(text.match(/\b[0-9A-F]{24}\b/g) ?? [])
      .filter(id => !objects[id])
      .map(id => `The project has no object ${id}.`),
    ...named
      .filter(file => !existsSync(file))
      .map(file => `${fromRoot(file)} does not exist.`),
    ...needed
      .filter(file => !built.includes(file))
      .map(file => `${fromRoot(file)} is in no build phase.`),
    ...checkSchemes(objects),
  ];
}
