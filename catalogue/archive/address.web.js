// The archive sends no CORS headers, so a browser asks its own server, which forwards the request.
export const ARCHIVE_ADDRESS = '/TAP/sync'
