import { z } from 'zod';

export const providerSchema = z.enum(['apple', 'google']);

const MAX_PASSWORD_LENGTH = 200;

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
