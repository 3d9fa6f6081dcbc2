import { useState } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { describeRule } from '../describeRule';
import { createRepeat, formatRule, parseRule } from '../repeat';
import { useRulePreview } from '../useRulePreview';
import { DayOptions, EndOptions, IntervalOption, SkippedMonthOptions } from './RepeatOptions';

const FREQUENCY_LABELS = { DAILY: 'Daily', WEEKLY: 'Weekly', MONTHLY: 'Monthly', YEARLY: 'Yearly' };
const PREVIEW_DATE_COUNT = 5;

/** A rule that the controls cannot express stays as it is until a frequency is chosen. */
export function RepeatForm({ initialRule, startDate, timeZone, onChange, onDone }) {
  const [rrule, setRrule] = useState(initialRule);
  const repeat = rrule && parseRule(rrule);
  const preview = useRulePreview({ rrule, startDate, timeZone }, PREVIEW_DATE_COUNT);

  function setRepeat(nextRepeat) {
    const nextRule = nextRepeat && formatRule(nextRepeat);
    setRrule(nextRule);
    onChange(nextRule);
  }

  function selectFrequency(frequency) {
    if (frequency === repeat?.frequency) return;
    setRepeat({
      ...createRepeat(frequency, startDate),
      skippedMonths: repeat?.skippedMonths ?? [],
      untilDate: repeat?.untilDate,
      count: repeat?.count,
    });
  }

  const optionProps = {
    repeat,
    startDate,
    onChange: (changes) => setRepeat({ ...repeat, ...changes }),
  };

  return (
    <>
      <ChipRow label="Repeats">
        <Chip label="Once" isSelected={rrule === null} onPress={() => setRepeat(null)} />
        {Object.entries(FREQUENCY_LABELS).map(([frequency, label]) => (
          <Chip
            key={frequency}
            label={label}
            isSelected={frequency === repeat?.frequency}
            onPress={() => selectFrequency(frequency)}
          />
        ))}
      </ChipRow>
      {repeat && (
        <>
          <IntervalOption {...optionProps} />
          <DayOptions {...optionProps} />
          <EndOptions {...optionProps} />
          {repeat.frequency !== 'YEARLY' && <SkippedMonthOptions {...optionProps} />}
        </>
      )}
      {rrule && (
        <Banner
          icon={preview.error ? 'alert-circle' : 'repeat'}
          tone={preview.error ? 'danger' : 'accentContainer'}
          title={describeRule(rrule)}
          message={preview.error ?? preview.summary}
        />
      )}
      <Button label="Done" onPress={onDone} />
    </>
  );
}
