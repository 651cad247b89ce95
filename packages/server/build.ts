// Builds `dist/`: a folder that runs anywhere once `npm install` has fetched
// the production dependencies named in its own package.json.

import { rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import lockfile from '../../package-lock.json';
import shared from '../shared/package.json';
import server from './package.json';

const installed: Record<string, { version?: string; link?: boolean }> =
  lockfile.packages;
const external = Object.keys({
  ...shared.dependencies,
  ...server.dependencies,
}).filter(name => name !== shared.name);

function testedVersion(name: string): string | undefined {
  const nested = installed[`packages/server/node_modules/${name}`];
  return (nested ?? installed[`node_modules/${name}`])?.version;
}

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { server: 'src/server.ts', ops: 'src/scripts/ops.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});

const manifest = {
  name: 'spanlight-server',
  version: server.version,
  private: true,
  type: 'module',
  engines: server.engines,
  scripts: {
    start: 'node --enable-source-maps server.js',
    ops: 'node ops.js',
  },
  dependencies: Object.fromEntries(
    external.sort().map(name => [name, testedVersion(name)])
  ),
};
await writeFile('dist/package.json', JSON.stringify(manifest, null, 2));
