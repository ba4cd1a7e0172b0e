import { download, upload } from "../transfers.js";

export const inquiryPath = (id, part = "") => `/inquiries/${encodeURIComponent(id)}${part}`;

/** The kinds of request that go to a path under /admin. */
export function createAdminRequests(http, queryClient) {
  const send = (method, path, data) =>
    data?.file ? upload(http, `/admin${path}`, data) : http({ method, url: `/admin${path}`, data });

  return {
    query: (path, params) => ({
      queryKey: ["admin", path, params],
      queryFn: () => http.get(`/admin${path}`, { params }),
    }),

    /** A POST that changes nothing. */
    ask: (path, data) => send("post", path, data),

    // A refusal often means that something changed meanwhile, so it refreshes the screen too.
    write: (method, path, data) =>
      send(method, path, data).finally(() => void queryClient.invalidateQueries()),

    file: (path, request) => download(http, { url: `/admin${path}`, ...request }),
  };
}
