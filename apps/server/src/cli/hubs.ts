import { phone } from '@makerspace/domain/fields';
import { newHubSchema } from '@makerspace/domain/hubs/schemas';
import type { Command } from 'commander';

import { closeDown } from '../features/network/closing';
import { addCoordinator, addHub, listHubs } from '../features/network/hubs';
import { withContext } from './run';

const print = (hub: object): void => console.log(JSON.stringify(hub));

export function addHubCommands(program: Command): void {
  const hub = program.command('hub').description('manage hubs');

  hub
    .command('add')
    .description('create a hub and its first coordinator, and print the hub as JSON')
    .requiredOption('--name <name>')
    .requiredOption('--district <district>')
    .requiredOption('--coordinator <phone>')
    .action(async (options: unknown) => {
      const fields = newHubSchema.parse(options);
      print(await withContext((ctx) => addHub(ctx, fields)));
    });

  hub
    .command('list')
    .description('print each hub as a line of JSON, with its id and coordinators')
    .action(async () => (await withContext(listHubs)).forEach(print));

  hub
    .command('add-coordinator <hub-id> <phone>')
    .description('make a number a coordinator of a hub, which reopens a closed one')
    .action(async (id: string, typed: string) => {
      const number = phone.parse(typed);
      print(await withContext((ctx) => addCoordinator(ctx, id, number)));
    });

  hub
    .command('close <hub-id>')
    .description("end a hub's staff roles and cancel its coming sessions, keeping its records")
    .action(async (id: string) => print(await withContext((ctx) => closeDown(ctx, id))));
}
