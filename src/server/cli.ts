import { existsSync } from 'node:fs';
import { Command, Option } from 'commander';
import manifest from '../../package.json';
import { ROLES, type Role } from '../models/user.model';
import type { GrantOptions } from './commands/grant.command';
import { isOutage } from './utils/failure-kind';
import { Problem } from './utils/problem';
import { UsageError } from './utils/usage-error';

// Each command is imported when it runs, so that none pays for another's libraries.
const program = new Command('heritage-discovery')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('demo')
  .description('run the app and its API on this machine, with sample accounts')
  .option('--empty', 'leave out the starter catalogue and the samples')
  .action(async (options: { empty?: boolean }) =>
    (await import('./commands/demo.command')).demo(options),
  );

program
  .command('serve')
  .description('run the production server')
  .action(async () => (await import('./commands/serve.command')).serve());

program
  .command('token')
  .description("print a demo account's ID token")
  .argument('<name>', 'the account, created if need be')
  .addOption(new Option('--role <role>', 'give the account this role').choices(ROLES))
  .action(async (name: string, options: { role?: Role }) =>
    (await import('./commands/token.command')).token(name, options),
  );

program
  .command('backup')
  .description('save the database and the photos, also while servers run')
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder: string) => (await import('./commands/backup.command')).backup(folder));

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<folder>', 'what "backup" wrote')
  .option('--replace', 'erase what the database holds')
  .action(async (folder: string, options: { replace?: boolean }) =>
    (await import('./commands/restore.command')).restore(folder, options),
  );

program
  .command('grant')
  .description('give an account a role: admin unless told otherwise')
  .argument('<account>', 'its e-mail address or id; its owner must have signed in once')
  .addOption(new Option('--role <role>', 'the role to give').choices(ROLES))
  .option('--territory <name-or-id...>', "a professional's territories")
  .action(async (account: string, options: GrantOptions) =>
    (await import('./commands/grant.command')).grant(account, options),
  );

try {
  if (existsSync('.env')) process.loadEnvFile();
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}

function explain(error: unknown): unknown {
  if (error instanceof UsageError || error instanceof Problem) return error.message;
  return isOutage(error) ? `Storage is unavailable: ${String(error)}` : error;
}
