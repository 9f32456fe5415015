// For a longer hunt: FUZZ_SEED=2 FUZZ_RUNS=1000 npx vitest run malformed
export const FUZZ_SEED = Number(process.env['FUZZ_SEED'] ?? 1);
export const FUZZ_RUNS = Number(process.env['FUZZ_RUNS'] ?? 30);
