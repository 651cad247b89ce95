// The server that `npm run build` made holds no stand-in.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { checkContents, STAND_INS } from './contents';
import { filesUnder, fromRoot, ROOT } from './workspace';

export function checkServerBuild(): string[] {
  const dist = path.join(ROOT, 'packages/server/dist');
  const maps = existsSync(dist)
    ? filesUnder(dist).filter(file => file.endsWith('.js.map'))
    : [];
  if (maps.length === 0)
    return ['There is no server build. Run `npm run build` first.'];
  return maps.flatMap(map => checkContents(fromRoot(map), map, [STAND_INS]));
}
