// What must stay out of a release, judged by the sources that its map names.

import path from 'node:path';
import { fromRoot, readJson } from './workspace';

export interface Ban {
  what: string;
  /** Matched against a path from the repository's root. */
  pattern: RegExp;
}

export const STAND_INS: Ban = {
  what: 'development or test code',
  pattern: /^(dev|test|bench)\/|^packages\/(?!.*node_modules\/).*\/__tests__\//,
};

export const ADMIN_CODE: Ban = {
  what: "the moderators' code",
  pattern: /^packages\/(?!.*node_modules\/).*(admin|moderation)/i,
};

export const BULK: Ban[] = [
  {
    what: 'the whole time zone database',
    pattern: /moment-timezone\/(data|builds)\//,
  },
  { what: "moment's locales", pattern: /\/moment\/.*locale(s\b|\/)/ },
  {
    what: "lucide's whole icon set",
    pattern:
      /lucide-react-native\/dist\/\w+\/(lucide-react-native|icons\/index)\./,
  },
];

export function checkContents(
  name: string,
  sourceMap: string,
  bans: Ban[]
): string[] {
  const sources = readJson<{ sources: string[] }>(sourceMap).sources.map(
    source => fromRoot(path.resolve(path.dirname(sourceMap), source))
  );
  // Paths that we misread would match no ban, and pass.
  if (!sources.some(source => source.startsWith('packages/'))) {
    return [`The source map of ${name} names none of our files.`];
  }
  return bans.flatMap(({ what, pattern }) => {
    const found = sources.filter(source => pattern.test(source));
    return found.length > 0
      ? [`${name} holds ${what}: ${found.join(', ')}`]
      : [];
  });
}
