const POSTER_PATH_PREFIX = '/v1/posters/';

export const POSTER_URL_PATTERN = /^\/v1\/posters\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** SQL expression for the `posterUrl` of the uuid expression `posterIdSql`; null for null. */
export function createPosterUrlSql(posterIdSql) {
  return `'${POSTER_PATH_PREFIX}' || ${posterIdSql}`;
}

export function createPosterUrl(posterId) {
  return POSTER_PATH_PREFIX + posterId;
}

export function parsePosterId(posterUrl) {
  return posterUrl && posterUrl.slice(POSTER_PATH_PREFIX.length);
}
