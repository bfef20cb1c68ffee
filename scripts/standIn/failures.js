const voTableError = (message) =>
  `<?xml version="1.0"?><VOTABLE><RESOURCE type="results"><INFO name="QUERY_STATUS" value="ERROR">${message}</INFO></RESOURCE></VOTABLE>`

const page = (title) => `<!doctype html><html><title>${title}</title><body>${title}</body></html>`

export const badQuery = (message) => ({
  status: 400,
  type: 'text/xml',
  body: voTableError(message),
})

/** Wrong replies, most of them reported of the real archive. Each takes the right reply's body. */
export const WRONG_REPLIES = {
  badQuery: () => badQuery('The query failed'),
  xmlError: () => ({ ...badQuery('The query failed'), status: 200 }),
  jsonError: () => ({ status: 200, body: '{"status":"error","msg":"The query failed"}' }),
  challenge: () => ({ status: 403, type: 'text/html', body: page('Checking your browser') }),
  captivePortal: () => ({ status: 200, type: 'text/html', body: page('Sign in to Wi-Fi') }),
  cutOff: (body) => ({ status: 200, body: body.slice(0, body.length / 2) }),
  empty: () => ({ status: 200, body: '[]' }),
  namesOnly: (body) => ({ status: 200, body: JSON.stringify(JSON.parse(body), ['pl_name']) }),
}
