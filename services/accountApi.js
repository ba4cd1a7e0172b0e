import { download } from "./transfers.js";

const ownListQuery = (http, name) => ({
  queryKey: ["me", name],
  queryFn: () => http.get(`/me/${name}`),
});

async function fetchDocument(http, id) {
  const [document, bytes] = await Promise.all([
    http.get(`/documents/${id}`),
    download(http, { url: `/documents/${id}/file` }),
  ]);
  return { ...document, bytes };
}

export const createAccountApi = (http) => ({
  requestCode: (email) => http.post("/auth/request-code", { email }),
  verify: (proof) => http.post("/auth/verify", proof),
  signOut: (token, everywhere) =>
    http.post("/auth/sign-out", { everywhere }, { headers: { Authorization: `Bearer ${token}` } }),
  me: () => http.get("/me"),
  remove: () => http.delete("/me"),
  sessionsQuery: () => ownListQuery(http, "sessions"),
  eventsQuery: () => ownListQuery(http, "events"),
  eventLink: (id) => http.post(`/me/events/${id}/link`),
  documentsQuery: () => ownListQuery(http, "documents"),
  documentQuery: (id) => ({
    queryKey: ["me", "document", id],
    queryFn: () => fetchDocument(http, id),
  }),
});
