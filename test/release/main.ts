// `npm run check:release [name...]`: all that can be checked of a release with
// no phone SDK. With names, it runs only those checks.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './androidProject';
import { checkAutolinking } from './autolinking';
import { checkDebugBundles, checkReleaseBundles } from './bundles';
import { checkCodegen } from './codegen';
import { checkServerBuild } from './serverBuild';
import { checkXcodeProject } from './xcodeProject';

/** Returns the problems that it found. It may write into the scratch folder. */
type Check = (scratch: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  server: checkServerBuild,
  xcode: checkXcodeProject,
  android: checkAndroidProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'release-bundles': checkReleaseBundles,
  'debug-bundles': checkDebugBundles,
};

async function findProblems(name: string, scratch: string): Promise<string[]> {
  const check = CHECKS[name];
  if (!check) return [`The checks are: ${Object.keys(CHECKS).join(', ')}.`];
  try {
    return [...new Set(await check(scratch))];
  } catch (error) {
    return [String(error)];
  }
}

const asked = process.argv.slice(2);
const scratch = await mkdtemp(path.join(tmpdir(), 'spanlight-release-'));
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  const problems = await findProblems(name, scratch);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  problems.forEach(problem => console.log(`     ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
await rm(scratch, { recursive: true });
