import type { z } from 'zod';

import { FunctionCallError } from '@/lib/domain/errors';
import type { FunctionsService } from '@/lib/services/functions';
import type { FunctionContract } from '@/types/function-contract';
import { getRoutesContract, syncPullContract, syncPushContract } from '@/types/functions/sync';

import { useDevSettings } from './settings';

export interface FakeFunctionsService extends FunctionsService {
  /** Answers `contract` with `handler`, which can throw a `FunctionCallError`. */
  setHandler: <Input extends z.ZodType, Output extends z.ZodType>(
    contract: FunctionContract<Input, Output>,
    handler: (input: z.output<Input>) => z.input<Output> | Promise<z.input<Output>>,
  ) => void;
  /** The inputs with which `contract` reached the fake, oldest first. */
  getInputs: (contract: FunctionContract) => unknown[];
}

/**
 * In-memory functions for screen tests. Sync accepts every push and has nothing to pull; any other
 * function is `unavailable` until it gets a handler.
 */
export function createFakeFunctionsService(): FakeFunctionsService {
  const handlers = new Map<string, (input: never) => unknown>();
  const calls: { name: string; input: unknown }[] = [];
  let lastCursor = 1000;

  const service: FakeFunctionsService = {
    setHandler: ({ name }, handler) => handlers.set(name, handler),
    getInputs: ({ name }) => calls.filter((call) => call.name === name).map(({ input }) => input),
    call: async ({ name, input: inputSchema, output: outputSchema }, input) => {
      if (useDevSettings.getState().isOffline) {
        throw new FunctionCallError('network', `${name} was called while offline.`);
      }
      calls.push({ name, input });
      const handler = handlers.get(name);
      if (!handler) throw new FunctionCallError('unavailable', `${name} has no handler.`);
      return outputSchema.parse(await handler(inputSchema.parse(input) as never));
    },
  };

  service.setHandler(syncPushContract, ({ changes }) => ({
    results: changes.map(() => ({ status: 'accepted' as const, cursor: ++lastCursor })),
  }));
  service.setHandler(syncPullContract, ({ epoch, cursor }) => ({
    epoch: epoch ?? 'epoch-1',
    cursor,
    records: [],
    hasMore: false,
  }));
  service.setHandler(getRoutesContract, () => ({ routes: [] }));
  return service;
}
