import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { SETUP_STEPS } from '../useSetup';

/** The remaining `steps` of setting up a calendar. `onOpen` receives a step's path. */
export function SetupChecklist({ steps, onOpen, onHide }) {
  return (
    <RowGroup>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 px-4 py-3.5">
        <View className="shrink gap-0.5">
          <Text role="heading" aria-level={2} variant="title">
            Get started
          </Text>
          <Text variant="caption" color="text-muted">
            {`${SETUP_STEPS.length - steps.length} of ${SETUP_STEPS.length} steps done`}
          </Text>
        </View>
        <Button
          label="Hide"
          accessibilityLabel="Hide the setup steps"
          size="small"
          tone="muted"
          onPress={onHide}
        />
      </View>
      {steps.map(({ path, icon, title, subtitle }, index) => (
        <ListRow
          key={path}
          leading={<IconCircle icon={icon} tone={index === 0 ? 'accent' : 'muted'} />}
          title={title}
          subtitle={subtitle}
          onPress={() => onOpen(path)}
        />
      ))}
    </RowGroup>
  );
}
