// The operator's command that fills history from a file.

import { Option, type Command } from 'commander';
import {
  readRaiseFile,
  type FileHints,
} from '../services/history/importing/raiseFile';
import { toBridgeLogs } from '../services/history/importing/raises';
import { storeLogs } from '../services/history/importing/storeLogs';
import { DATE_ORDERS } from '../services/history/importing/times';
import type { WithCore } from './withCore';

/** Gives a command that reads a file of raises the options in FileHints. */
export function withFileHints(command: Command): Command {
  const zone = new Option(
    '--zone <zone>',
    "for times that name no zone: UTC, or the bridge's own clock"
  );
  const dates = new Option(
    '--dates <order>',
    'for dates such as 01/02/2024: month first, or day first'
  );
  return command
    .addOption(zone.choices(['utc', 'local']))
    .addOption(dates.choices(DATE_ORDERS));
}

export function addRaiseCommands(program: Command, withCore: WithCore): void {
  withFileHints(program.command('import-raises'))
    .description('add past raises to history; one bad row and none is added')
    .argument('<file>', "Seattle's JSON log, or a CSV of bridgeId,upAt,downAt")
    .action((file: string, hints: FileHints) =>
      withCore(async ({ db, clock }) => {
        const rows = await readRaiseFile(file, clock.now(), hints).catch(
          (cause: Error) => {
            throw new Error(
              `Nothing was imported from ${file}.\n${cause.message}`,
              { cause }
            );
          }
        );
        const counts = await storeLogs(db, toBridgeLogs(rows));
        const { added, known, completed } = counts;
        console.log(
          [
            `Rows read: ${rows.length}`,
            `Raises imported: ${added}`,
            `Already known: ${known} (${completed} gained a duration)`,
            `Joined to another row: ${rows.length - added - known}`,
          ].join('\n')
        );
      })
    );
}
