import { useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { PERMISSIONS } from '../permissions';
import { getPresetPermissions, PRESETS } from '../roleFields';

export function PermissionFields({ form }) {
  const values = useWatch({ control: form.control });

  function applyPreset(preset) {
    for (const [name, value] of Object.entries({ preset, ...getPresetPermissions(preset) })) {
      form.setFieldValue(name, value);
    }
  }

  return (
    <>
      <Section title="Start from a preset">
        <ChipRow label="Preset">
          {Object.entries(PRESETS).map(([preset, { label }]) => (
            <Chip
              key={preset}
              label={label}
              isSelected={preset === values.preset}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title="Permissions">
        <RowGroup>
          {Object.entries(PERMISSIONS).map(([name, { label, description }]) => (
            <SwitchRow
              key={name}
              title={label}
              subtitle={description}
              isOn={values[name]}
              onChange={(isOn) => form.setFieldValue(name, isOn)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
