import type { z } from 'zod';

import type { FunctionContract } from '@/types/function-contract';

export interface FunctionsService {
  /** Calls a Cloud Function as the signed-in user. Rejects with a `FunctionCallError`. */
  call: <Input extends z.ZodType, Output extends z.ZodType>(
    contract: FunctionContract<Input, Output>,
    input: z.input<Input>,
    options?: { timeoutMs?: number },
  ) => Promise<z.output<Output>>;
}
