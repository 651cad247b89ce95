// The operator's commands for the list of moderators.

import { languageSchema, type Language } from '@spanlight/shared';
import { Option, type Command } from 'commander';
import {
  addModerator,
  listModerators,
  removeModerator,
} from '../services/moderation/roster';
import type { WithCore } from './withCore';

export function addModeratorCommands(
  program: Command,
  withCore: WithCore
): void {
  program
    .command('add-moderator <email>')
    .description('let this address sign in to the admin build')
    .addOption(
      new Option('--language <language>', 'of their sign-in mail')
        .choices(languageSchema.options)
        .default('en')
    )
    .action((email: string, { language }: { language: Language }) =>
      withCore(async ({ db }) => {
        await addModerator(db, email, language);
        console.log(`${email} is a moderator.`);
      })
    );

  program
    .command('remove-moderator <email>')
    .description('remove a moderator and end their sessions')
    .action((email: string) =>
      withCore(async ({ db }) => {
        await removeModerator(db, email);
        console.log(`${email} is no longer a moderator.`);
      })
    );

  program
    .command('list-moderators')
    .description("print every moderator's address")
    .action(() =>
      withCore(async ({ db }) => {
        const emails = await listModerators(db);
        console.log(emails.join('\n') || 'There are no moderators.');
      })
    );
}
