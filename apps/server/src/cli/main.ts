import { program } from 'commander';
import { OperatorError } from '../operator-error';
import { serve } from './serve';

program.name('social-dining-table');
program.command('serve').description('serve the API, the app and the console').action(serve);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
