// The operator's commands: `npm run ops -- --help` lists them.

import { Command } from 'commander';
import { exitWith } from '../config/process';
import { addAdCommands } from './adCommands';
import { addModeratorCommands } from './moderatorCommands';
import { addRaiseCommands } from './raiseCommands';
import { withCore } from './withCore';

const program = new Command('npm run ops --').showHelpAfterError();
addModeratorCommands(program, withCore);
addAdCommands(program, withCore);
addRaiseCommands(program, withCore);

await program.parseAsync().catch(exitWith);
