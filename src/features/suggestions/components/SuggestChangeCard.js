import { router } from 'expo-router';
import { useState } from 'react';
import { useIsOffline } from '../../../api/SessionProvider';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { joinDetails } from '../../../lib/text';
import { ScopeList } from '../../eventEditor/components/ScopeList';
import { useOwnSuggestions } from '../api';
import { useDraftTargets } from '../drafts';
import { formatSuggestionSummary, formatTarget, getStatusBadge } from '../labels';

const LISTED_SUGGESTION_COUNT = 3;

function OwnSuggestionRow({ suggestion }) {
  const badge = getStatusBadge(suggestion, true);
  const subtitle = formatSuggestionSummary(suggestion);
  return (
    <ListRow
      label={`Your suggestion, ${subtitle}, ${badge.label}`}
      icon="create-outline"
      title="Your suggestion"
      subtitle={subtitle}
      trailing={<Badge {...badge} />}
      onPress={() => router.push(`/suggestions/${suggestion.id}`)}
    />
  );
}

/** Calls `onSelect` with the route parameters for one part of a series or an itinerary. */
function PartList({ occurrence, onSelect }) {
  if (occurrence.rrule) {
    return (
      <ScopeList
        occurrence={occurrence}
        scopes={['this', 'all']}
        onSelect={(scope) => onSelect(scope === 'this' ? { occurrenceId: occurrence.id } : {})}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="list-outline"
        title="Agenda and venues"
        subtitle="Add, change or remove sessions"
        onPress={() => onSelect({ part: 'agenda' })}
      />
      <ListRow
        icon="create-outline"
        title="The whole event"
        subtitle="Also its title, description and poster"
        onPress={() => onSelect({})}
      />
    </RowGroup>
  );
}

/** Starts a suggestion, and lists the user's drafts and latest suggestions for the event. */
export function SuggestChangeCard({ occurrence }) {
  const { eventId, title, rrule, agendaSessions } = occurrence;
  const { items: suggestions } = useOwnSuggestions(eventId);
  const draftTargets = useDraftTargets([
    { eventId, occurrenceId: occurrence.id },
    { eventId, part: 'agenda' },
    { eventId },
  ]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useIsOffline();

  function openForm(params) {
    setIsSheetOpen(false);
    router.push({ pathname: '/suggestions/new', params: { eventId, ...params } });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="git-compare-outline"
          title="Suggest a change"
          subtitle={isOffline ? 'Available when you’re online' : 'Something wrong or missing?'}
          isDisabled={isOffline}
          onPress={() => (rrule || agendaSessions ? setIsSheetOpen(true) : openForm({}))}
        />
        {draftTargets.map((target) => (
          <ListRow
            key={formatTarget(target, occurrence)}
            icon="document-text-outline"
            title="Your draft"
            subtitle={joinDetails(formatTarget(target, occurrence), 'Not sent yet')}
            isDisabled={isOffline}
            onPress={() => openForm(target)}
          />
        ))}
        {suggestions.slice(0, LISTED_SUGGESTION_COUNT).map((suggestion) => (
          <OwnSuggestionRow key={suggestion.id} suggestion={suggestion} />
        ))}
      </RowGroup>
      <Sheet
        title="What should change?"
        subtitle={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PartList occurrence={occurrence} onSelect={openForm} />
      </Sheet>
    </>
  );
}
