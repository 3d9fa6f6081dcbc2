import { z } from 'zod';
import { idSchema, nameSchema } from '../../lib/schemas.js';
import { baseVersionSchema } from '../../lib/versions.js';
import { permissionsSchema } from '../permissions/schemas.js';

const presetSchema = z.enum(['member', 'officer', 'scribe', 'serviceLead', 'advisor']);

export const roleParamsSchema = z.object({ calendarId: idSchema, roleId: idSchema });

// A calendar has one advisor role, which is created with it and never changes.
export const roleFieldsSchema = z.object({
  name: nameSchema,
  preset: presetSchema.exclude(['advisor']),
  permissions: permissionsSchema,
});

export const roleUpdateSchema = roleFieldsSchema.extend(baseVersionSchema.shape);

export const roleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    preset: presetSchema,
    permissions: permissionsSchema,
    isDefault: z.boolean(),
    version: z.int(),
    memberCount: z.int(),
    officeCount: z.int(),
  })
  .meta({ id: 'Role' });
