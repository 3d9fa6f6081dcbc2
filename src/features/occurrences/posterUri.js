/** A poster request carries the token, so only a path on the API's own origin has a URI. */
export function getPosterUri({ apiUrl, posterUrl, size }) {
  return posterUrl.startsWith('/') ? `${apiUrl}${posterUrl}?size=${size}` : null;
}
