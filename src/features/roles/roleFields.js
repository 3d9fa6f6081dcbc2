import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { formatCount } from '../../lib/text';
import { createTextSchema } from '../../lib/textSchema';
import { PERMISSION_NAMES, PERMISSIONS } from './permissions';

export const PRESETS = {
  member: { label: 'Basic member', permissionNames: [] },
  officer: { label: 'Officer', permissionNames: ['editEvents', 'reviewSuggestions'] },
  scribe: { label: 'Scribe', permissionNames: ['editEvents', 'recordHours'] },
  serviceLead: { label: 'Service hours lead', permissionNames: ['recordHours'] },
};

const mapPermissions = (getValue) =>
  Object.fromEntries(PERMISSION_NAMES.map((name) => [name, getValue(name)]));

export function getPresetPermissions(preset) {
  return mapPermissions((name) => PRESETS[preset].permissionNames.includes(name));
}

export const NEW_ROLE = { name: '', preset: 'member', permissions: getPresetPermissions('member') };

export const ROLE_FIELDS = {
  name: { label: 'Role name' },
  preset: { label: 'Preset', formatValue: (preset) => PRESETS[preset].label },
  ...mapPermissions((name) => ({
    label: PERMISSIONS[name].label,
    formatValue: (isOn) => (isOn ? 'On' : 'Off'),
  })),
};

export const roleSchema = z.looseObject({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give the role a name.'),
});

export function getRoleValues({ name, preset, permissions, version }) {
  return { name, preset, ...permissions, version };
}

export function createRoleBody({ name, preset, version, ...permissions }) {
  return { name, preset, permissions, baseVersion: version };
}

/** ["3 members", "1 office"], without the counts that are zero. */
export function listRoleHolders({ memberCount, officeCount }) {
  return [
    memberCount > 0 && formatCount(memberCount, 'member'),
    officeCount > 0 && formatCount(officeCount, 'office'),
  ].filter(Boolean);
}
