/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns "" for a missing venue. */
export const formatVenue = (venue) => [venue?.name, venue?.address].filter(Boolean).join(', ');
