import { useRef, useState } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { TextField } from '../../../components/ui/TextField';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import { filterBySearch } from '../../../lib/search';
import { AddressField } from '../../places/components/AddressField';
import { useCalendarVenues } from '../api';
import { validateVenue } from '../validation';

const MAX_SUGGESTION_COUNT = 3;

const getVenueText = ({ name, address }) => `${name}\n${address}`;

export function describeVenue({ name, address }) {
  return name ? { title: name, subtitle: address } : { title: address };
}

function VenueSuggestions({ calendarId, venue, onSelect }) {
  const typedText = getVenueText(venue);
  const suggestions = filterBySearch(useCalendarVenues(calendarId), typedText, getVenueText)
    .filter((suggestion) => getVenueText(suggestion) !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <Section title="Used before">
      <RowGroup>
        {suggestions.map((suggestion) => (
          <ListRow
            key={getVenueText(suggestion)}
            {...describeVenue(suggestion)}
            leading={<Icon name="time-outline" color="text-muted" />}
            trailing={null}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Calls `onChange(venue, inputKey)`, where `inputKey` names the control that made the change. */
export function VenueInputs({ calendarId, venue, isInitiallyExpanded = false, onChange }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const addressRef = useRef(null);
  const errors = validateVenue(venue);
  return (
    <>
      <TextField
        label="Venue"
        placeholder="Hall, park or home"
        value={venue.name}
        error={errors.name}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current.focus()}
        onFocus={() => setIsExpanded(true)}
        onChangeText={(name) => onChange({ ...venue, name }, 'venueName')}
      />
      <AddressField
        ref={addressRef}
        value={venue.address}
        error={errors.address}
        onChangeText={(address) => onChange({ ...venue, address }, 'venueAddress')}
      />
      {isExpanded && (
        <VenueSuggestions
          calendarId={calendarId}
          venue={venue}
          onSelect={(suggestion) => onChange(suggestion, 'venueSuggestion')}
        />
      )}
    </>
  );
}
