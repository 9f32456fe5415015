import { runServer } from './run-server';

export function serve(): Promise<void> {
  return runServer('serve');
}
