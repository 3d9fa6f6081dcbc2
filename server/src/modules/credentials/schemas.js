import { z } from 'zod';

export const providerSchema = z.enum(['apple', 'google']);
