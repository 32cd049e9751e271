import type { z } from 'zod';

/** A Cloud Function's name and schemas, shared by the app and the back end. */
export interface FunctionContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
}

export const FUNCTIONS_REGION = 'southamerica-east1';
