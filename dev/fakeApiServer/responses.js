export function createJsonResponse(status, body) {
  const headers = { 'content-type': 'application/json' };
  return new Response(status === 204 ? null : JSON.stringify(body), { status, headers });
}

export function createErrorResponse(status, code, details) {
  return createJsonResponse(status, { code, message: `Fake API error ${code}`, details });
}
