-- Up Migration

-- Lowercases, and removes accents and apostrophes. ASCII text skips the slow normalization.
create function normalize_search_text(value text) returns text
language sql immutable parallel safe
return lower(case
  when octet_length(value) = char_length(value) then replace(value, '''', '')
  else regexp_replace(normalize(value, nfd), '[\u0300-\u036f''\u2018\u2019]', '', 'g')
end);
