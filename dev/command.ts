import { resolve } from 'node:path';

import { MODEL_IDS, type ModelId } from '@/store/model/models';

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a command, and reports a failure in one line. */
export function run(main: () => Promise<void>): void {
  main().catch((error: unknown) => fail(error instanceof Error ? error.message : String(error)));
}

/** npm runs scripts from the project's root; a path is meant from where the command was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

export const MODEL_OPTION = { model: { type: 'string', default: 'balance' } } as const;

export const modelNamed = (name: string): ModelId =>
  MODEL_IDS.find((id) => id === name) ?? fail(`--model takes ${MODEL_IDS.join(' or ')}`);
