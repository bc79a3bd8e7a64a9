#!/usr/bin/env node
import { phone } from '@makerspace/domain/fields';
import { Command } from 'commander';

import { issueOperatorCode } from '../features/auth/sign-in';
import { sendTestMessages } from '../features/auth/sms';
import { backup } from '../features/backup/backup';
import { restore } from '../features/backup/restore';
import { describeRecovery, openPages } from '../features/recovery/operator';
import { readConfig } from '../platform/config';
import { openContext } from '../platform/context';
import { runDemo } from './demo';
import { addHubCommands } from './hubs';
import { runReport } from './report';
import { describeFailure, serveUntilStopped, withContext } from './run';

const program = new Command('makerspace')
  .showSuggestionAfterError(false)
  .description('The Makerspace Learning Companion server. Settings come from the environment.');

program
  .command('serve')
  .description('serve the API, the web app and the public pages')
  .action(async () => {
    await serveUntilStopped(await openContext(readConfig(process.env)));
  });

program.command('demo').description('serve a sample network, on its own data').action(runDemo);

addHubCommands(program);

program
  .command('code <phone>')
  .description('print a fresh sign-in code')
  .option('--new-number', 'for a signed-in user who is changing to this number')
  .action(async (typed: string, options: { newNumber?: boolean }) => {
    const number = phone.parse(typed);
    console.log(await withContext((ctx) => issueOperatorCode(ctx, number, options)));
  });

program
  .command('report')
  .description("print each hub's children, sessions, attendance and certificates as CSV")
  .option('--from <day>', 'the first day, as YYYY-MM-DD (default: 1 January of that year)')
  .option('--to <day>', 'the last day (default: today)')
  .action(runReport);

program
  .command('sms-test <phone>')
  .description('send a sample sign-in message in each language through SMS_URL')
  .action(async (typed: string) => {
    const lines = sendTestMessages(readConfig(process.env), phone.parse(typed));
    for await (const line of lines) console.log(line);
  });

program
  .command('backup <dir>')
  .description('write a consistent copy of the data and files')
  .action(async (dir: string) => console.log(await backup(readConfig(process.env), dir)));

program
  .command('restore <dir>')
  .description('restore a backup into an empty DATA_DIR and database')
  .action(async (dir: string) => console.log(await restore(readConfig(process.env), dir)));

program
  .command('recovery')
  .description('say what staff devices have brought back to each hub since the last restore')
  .option('--open-pages [hub]', 'serve public project pages without waiting for a device')
  .action(async (options: { openPages?: string | true }) => {
    const hubId = options.openPages === true ? undefined : options.openPages;
    if (options.openPages) await withContext((ctx) => openPages(ctx, hubId));
    console.log(await withContext(describeRecovery));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(`makerspace: ${describeFailure(error)}`);
  process.exit(1);
});
