export const buildErrorResponse = (status, code, fieldErrors) =>
  Response.json({code, message: code, fieldErrors}, {status});

export const buildPage = (items, nextOffset = null) => ({items, nextOffset});

/**
 * Replaces `fetch` for one test, and returns the list of received calls.
 *
 * `routes` maps "METHOD /path" to a JSON body, or to a function of the call
 * that returns a body or a `Response`. Any other route, and a function that
 * throws, is a network failure.
 */
export const startFakeServer = routes => {
  const calls = [];
  global.fetch = async request => {
    const url = new URL(request.url);
    const bodyText = await request.text();
    const call = {
      route: `${request.method} ${url.pathname}`,
      params: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    calls.push(call);
    if (!(call.route in routes)) {
      throw new TypeError(`No fake response for route=${call.route}`);
    }
    const handler = routes[call.route];
    const result =
      typeof handler === 'function' ? await handler(call) : handler;
    return result instanceof Response
      ? result.clone()
      : Response.json(result ?? null);
  };
  return calls;
};
