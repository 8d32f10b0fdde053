// An option, since a Cache-Control header would cost a preflight request.
export const UNCACHED = {adapter: 'fetch', fetchOptions: {cache: 'no-store'}};
