import type { z } from 'zod';

/** One `path: message` line per issue. */
export function describeSchemaIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) =>
    path.length === 0 ? message : `${path.join('.')}: ${message}`,
  );
}
