export interface Reply {
  status: number;
  headers: Headers;
  /** The parsed JSON, or else the text. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  bytes: Buffer;
}

/** Calls the API over real HTTP. Paths are relative to /api. */
export function createClient(url: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Uint8Array);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const sentJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const parsed = sentJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body: parsed, bytes } as Reply;
  }

  return {
    request,
    get: (path: string, headers = {}) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
    /** For setting a test up: returns the reply's body, and throws unless it is a success. */
    async ok(method: string, path: string, body?: unknown) {
      const reply = await request(method, path, body);
      if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
      return reply.body;
    },
  };
}

export type Client = ReturnType<typeof createClient>;

/** A multipart body with one file. */
export function fileBody(content: Uint8Array | string, name: string) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}
