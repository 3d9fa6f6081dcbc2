import { z } from 'zod';

const channelSchema = z.enum(['email', 'sms']);
export const phoneSchema = z.string().max(40);

/** A one-time code or a recovery code, without regard to case, spaces and hyphens. */
export const codeSchema = z
  .string()
  .min(1)
  .max(40)
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  );

export const challengeSchema = z
  .object({ channel: channelSchema, destinationHint: z.string() })
  .meta({ id: 'Challenge' });
