import { PERMISSION_NAMES } from '../permissions/schemas.js';

export const PRESET_ROLES = [
  { preset: 'advisor', name: 'Advisor', permissions: PERMISSION_NAMES },
  { preset: 'officer', name: 'Officer', permissions: ['editEvents', 'reviewSuggestions'] },
  { preset: 'scribe', name: 'Scribe', permissions: ['editEvents', 'recordHours'] },
  { preset: 'serviceLead', name: 'Service hours lead', permissions: ['recordHours'] },
  { preset: 'member', name: 'Member', permissions: [], isDefault: true },
];
