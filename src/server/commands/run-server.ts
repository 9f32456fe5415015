import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import type { Context } from '../services/context';
import { jobs } from '../services/jobs/registry';
import { UsageError } from '../utils/usage-error';
import { openContext } from './open-context';

interface Hooks {
  /** Runs before the first request is taken. */
  prepare?(ctx: Context, app: FastifyInstance): Promise<void>;
  ready?(port: number): void;
}

/** Serves requests and jobs until a signal, then finishes what is under way. */
export async function runServer(mode: 'demo' | 'serve', hooks: Hooks = {}): Promise<void> {
  const stopped = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const opened = await openContext(mode, { works: true });
  const { ctx, queue } = opened;
  let app: FastifyInstance | undefined;
  try {
    app = await buildApp(ctx);
    await hooks.prepare?.(ctx, app);
    await listen(app, mode === 'demo' ? 'localhost' : ctx.settings.host, ctx.settings.port);
    await queue.work(ctx, jobs);
    hooks.ready?.((app.server.address() as AddressInfo).port);
    await stopped;
  } finally {
    await app?.close();
    await opened.close();
  }
}

async function listen(app: FastifyInstance, host: string, port: number): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new UsageError(`Port ${port} is in use. Stop what holds it, or set PORT.`, { cause });
  }
}
