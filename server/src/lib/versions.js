import { z } from 'zod';
import { ConflictError } from './errors.js';

export const baseVersionSchema = z.object({ baseVersion: z.int32().min(1) });
export const baseVersionQuerySchema = z.object({ baseVersion: z.coerce.number().int().min(1) });

/** Refuses a write that started from another version. The error's details are the stored `record`. */
export function requireBaseVersion(resourceName, record, baseVersion) {
  if (record.version !== baseVersion) {
    throw new ConflictError(
      'VERSION_CONFLICT',
      `${resourceName} ${record.id} has version ${record.version}; baseVersion is ${baseVersion}`,
      record,
    );
  }
}
