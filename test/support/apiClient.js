async function bodyOf(response) {
  const isJson = response.headers.get("content-type")?.includes("json");
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Each verb gives the reply's body, or throws the API's error with its status. `call` gives it all. */
export function apiClient(url, ownHeaders) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(isJson && { "Content-Type": "application/json" }), ...ownHeaders, ...headers },
      body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  }

  const verb =
    (method) =>
    async (...request) => {
      const { status, body } = await call(method, ...request);
      if (status >= 400) throw Object.assign(new Error(), { status, ...body.error });
      return body;
    };

  return {
    call,
    get: (path, headers) => verb("GET")(path, undefined, headers),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
    upload(path, content, fields = {}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append("file", new Blob([content]), "upload.pdf");
      return verb("POST")(path, form);
    },
  };
}
