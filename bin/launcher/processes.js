import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import { delimiter, join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const children = new Set();

/** A failure whose message tells the user what to do, and so needs no stack trace. */
export class SetupError extends Error {}

/** Standard output belongs to the command, whose JSON or token a script may be reading. */
export function say(message) {
  process.stderr.write(`heritage-discovery: ${message}\n`);
}

export function isRoot() {
  return process.getuid?.() === 0;
}

export function pathFolders() {
  return (process.env.PATH ?? '').split(delimiter).filter(Boolean);
}

export function findOnPath(...names) {
  return names.flatMap((name) => pathFolders().map((path) => join(path, name))).find(existsSync);
}

/** What a program prints, or undefined if it cannot run or fails. */
export function outputOf(program, args, options = {}) {
  const { status, stdout } = spawnSync(program, args, { encoding: 'utf8', ...options });
  return status === 0 ? stdout.trim() : undefined;
}

/** Runs a program to its end, passing stop signals on to it. Returns its exit code and output. */
export async function run(program, args, options = {}) {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  if (children.size === 0) STOP_SIGNALS.forEach((signal) => process.on(signal, stopChildren));
  children.add(child);
  try {
    const [code, signal] = await once(child, 'close');
    return { code: code ?? 128 + constants.signals[signal], output };
  } finally {
    children.delete(child);
    if (children.size === 0) STOP_SIGNALS.forEach((signal) => process.off(signal, stopChildren));
  }
}

/** Runs a set-up step, which is heard from only if it fails. */
export async function runQuietly(program, args, options = {}) {
  const stdio = ['ignore', 'pipe', 'pipe'];
  const { code, output } = await run(program, args, { stdio, ...options });
  if (wasInterrupted()) process.exit(code || 1);
  if (code !== 0) throw new SetupError(`${[program, ...args].join(' ')} failed:\n${output.trim()}`);
}

let interrupted = false;

export function wasInterrupted() {
  return interrupted;
}

function stopChildren(signal) {
  interrupted = true;
  for (const child of children) child.kill(signal);
}

/** npm can die without passing a signal on, which would leave a server and its database behind. */
export function stopWithParent() {
  const parent = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, 500).unref();
}
