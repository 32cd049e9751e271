import type { z } from 'zod';

/** Treats a blank value as missing. The error names every bad setting and prints no value. */
export function parseConfiguration<Schema extends z.ZodObject>(
  schema: Schema,
  values: Record<keyof Schema['shape'], string | undefined>,
): z.output<Schema> {
  const trimmedValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(trimmedValues);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return trimmedValues[name] === undefined ? `${name} is missing` : `${name}: ${message}`;
  });
  throw new Error(`Invalid configuration. ${problems.join('; ')}.`);
}
