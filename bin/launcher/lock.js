import { mkdirSync, readlinkSync, rmSync, symlinkSync, unlinkSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { say } from './processes.js';

/** Runs `work` in one launcher at a time. The lock is a link to its holder's pid, made atomically. */
export async function withLock(path, work) {
  mkdirSync(dirname(path), { recursive: true });
  for (let attempt = 0; !tryLock(path); attempt++) {
    if (attempt === 5) say(`waiting for another set-up to finish (${path})`);
    await sleep(200);
  }
  try {
    return await work();
  } finally {
    unlinkSync(path);
  }
}

function tryLock(path) {
  try {
    symlinkSync(String(process.pid), path);
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (isAbandoned(path)) rmSync(path, { force: true });
    return false;
  }
}

function isAbandoned(path) {
  try {
    return !process.kill(Number(readlinkSync(path)), 0);
  } catch (error) {
    return error.code === 'ESRCH';
  }
}
