import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { useSheetCloseGuard } from '../../../components/ui/useSheetCloseGuard';
import { toggleItem } from '../../../lib/collections';
import { NotificationPermissionBanner } from '../../notificationPermission/NotificationPermissionBanner';
import {
  DAY_MINUTES,
  formatOffset,
  MAX_OFFSET_COUNT,
  MAX_OFFSET_MINUTES,
  normalizeOffsets,
  parseCustomOffset,
} from '../offsets';
import { CustomOffsetField } from './CustomOffsetField';

const PRESET_OFFSETS = [0, 15, 30, 60, 120, DAY_MINUTES, 2 * DAY_MINUTES, MAX_OFFSET_MINUTES];

function getHint({ isFull, hasAllDayHint }) {
  if (isFull) return `That’s all ${MAX_OFFSET_COUNT}. Unselect one to pick another.`;
  const limitHint = `Pick up to ${MAX_OFFSET_COUNT}.`;
  return hasAllDayHint ? `${limitHint} All-day events remind you at 9 AM.` : limitHint;
}

/** The content of a reminder sheet. An offset for which `hasPassed` is true cannot be added. */
export function OffsetsForm({
  initialOffsets,
  allDay = false,
  hasAllDayHint = allDay,
  hasPassed = () => false,
  submitLabel,
  onSubmit,
}) {
  const [offsets, setOffsets] = useState(initialOffsets);
  const [customValue, setCustomValue] = useState(null);
  const isFull = offsets.length >= MAX_OFFSET_COUNT;
  const hasCustomField = customValue !== null && !isFull;
  const presets = normalizeOffsets(PRESET_OFFSETS, allDay).filter((offset) => !hasPassed(offset));
  const choices = normalizeOffsets([...presets, ...initialOffsets, ...offsets], allDay).reverse();
  const hasCustomText = hasCustomField && customValue.text.trim() !== '';
  const isToggled = (offset) => offsets.includes(offset) !== initialOffsets.includes(offset);
  useSheetCloseGuard(hasCustomText || choices.some(isToggled));

  /** Passes the offsets with the typed one to `onValid`, or shows why that one is refused. */
  function addCustomOffset(onValid) {
    const { offset, error: parseError } = parseCustomOffset(customValue.text, customValue.unit);
    const error = parseError ?? (hasPassed(offset) ? 'That time has already passed.' : null);
    setCustomValue(error ? { ...customValue, error } : null);
    if (!error) onValid(normalizeOffsets([...offsets, offset], allDay));
  }

  function submitOffsets() {
    if (hasCustomText) addCustomOffset(onSubmit);
    else onSubmit(normalizeOffsets(offsets, allDay));
  }

  return (
    <>
      <NotificationPermissionBanner />
      <Card>
        <Text variant="headline">How long before?</Text>
        {/* Above the chips, so that the keyboard cannot cover it on a small phone. */}
        {hasCustomField && (
          <>
            <CustomOffsetField
              value={customValue}
              allDay={allDay}
              error={customValue.error}
              onChange={({ text, unit }) => setCustomValue({ text, unit })}
              onAdd={() => addCustomOffset(setOffsets)}
            />
            <Divider />
          </>
        )}
        <ChipGroup role="group" label="Reminder times">
          {choices.map((offset) => (
            <Chip
              key={offset}
              role="checkbox"
              label={formatOffset(offset, allDay)}
              icon={offsets.includes(offset) ? 'checkmark' : undefined}
              isSelected={offsets.includes(offset)}
              isDisabled={isFull && !offsets.includes(offset)}
              onPress={() => setOffsets(toggleItem(offsets, offset))}
            />
          ))}
          {!hasCustomField && (
            <Button
              label="Custom"
              icon="add"
              size="small"
              tone="accentContainer"
              isDisabled={isFull}
              onPress={() => setCustomValue({ text: '', unit: allDay ? 'day' : 'minute' })}
            />
          )}
        </ChipGroup>
        <Text variant="caption" color="text-muted" aria-live="polite">
          {getHint({ isFull, hasAllDayHint })}
        </Text>
      </Card>
      <Button label={submitLabel} onPress={submitOffsets} />
    </>
  );
}
