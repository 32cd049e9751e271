import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';

export const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string().max(2000),
  createdAt: instantSchema,
  state: z.enum(['pending', 'sent', 'failed']),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
