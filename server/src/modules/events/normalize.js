import { geocodeAddress } from '../places/service.js';
import { normalizeRule } from '../recurrence/rules.js';
import { validateSchedule } from '../recurrence/schedule.js';

function normalizeVenue(venue) {
  if (!venue?.name && !venue?.address) return null;

  const place = venue.address ? geocodeAddress(venue.address) : null;
  return {
    name: venue.name ?? '',
    address: venue.address ?? '',
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
  };
}

/** Validates the rules that span several fields, and returns the event as it is stored. */
export function normalizeEvent(fields) {
  const event = fields.allDay ? { ...fields, startTime: null, endTime: null } : fields;
  validateSchedule(event);
  return {
    ...event,
    rrule: event.rrule ? normalizeRule(event) : null,
    venue: normalizeVenue(event.venue),
    description: event.description ?? '',
    posterUrl: event.posterUrl ?? null,
  };
}
