/**
 * Left alone on a large machine, V8 lets garbage reach four times the live heap, and keeps the
 * pages of its highest peak.
 */
export const SERVER_FLAGS = ['--heap-growing-percent=50', '--max-semi-space-size=16'];

/**
 * glibc gives each thread a heap that seldom shrinks, and learns to put ever larger blocks there.
 * With a fixed threshold, the pixels of a photo go back to the system as soon as they are freed.
 */
export const SERVER_ALLOCATOR = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(256 * 1024),
  MALLOC_TRIM_THRESHOLD_: String(2 * 1024 * 1024),
};

/** These are read only as a process starts, so it starts again, under the same id. */
export function restartWithSteadyMemory() {
  if (process.platform !== 'linux' || process.execArgv.includes(SERVER_FLAGS[0])) return;
  const args = [process.execPath, ...SERVER_FLAGS, ...process.execArgv, ...process.argv.slice(1)];
  process.execve(process.execPath, args, { ...SERVER_ALLOCATOR, ...process.env });
}
