import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";

function prepareReplies(records) {
  const json = Buffer.from(JSON.stringify(records));
  const etag = `W/"${hash("sha1", json, "base64url")}"`;
  const caching = { ETag: etag, "Cache-Control": "no-cache", Vary: "Accept-Encoding" };
  const reply = (body, encoding) => ({
    status: 200,
    body,
    headers: {
      ...caching,
      ...encoding,
      "Content-Type": "application/json; charset=utf-8",
      "Content-Length": body.length,
      "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
      "X-Content-Type-Options": "nosniff",
    },
  });
  return {
    etag,
    unchanged: { status: 304, headers: caching },
    plain: reply(json),
    gzipped: reply(gzipSync(json), { "Content-Encoding": "gzip" }),
  };
}

function cachedReplies(table) {
  let cached;
  return () => {
    if (cached?.version !== table.version()) {
      cached = { ...prepareReplies(table.listActive()), version: table.version() };
    }
    return cached;
  };
}

function chooseReply(replies, headers) {
  if (headers["if-none-match"]?.includes(replies.etag)) return replies.unchanged;
  return /\bgzip\b(?!;q=0(,|$))/.test(headers["accept-encoding"]) ? replies.gzipped : replies.plain;
}

/** Answers for the three public lists from bytes made once per edit. Takes plain Node requests. */
export function catalogController({ repo }) {
  const lists = new Map(
    ["menu", "packages", "partners"].map((name) => [`/api/${name}`, cachedReplies(repo[name])]),
  );

  return (request, response, next) => {
    const replies = lists.get(request.url.split("?")[0]);
    if (!replies || !["GET", "HEAD"].includes(request.method)) return next();
    try {
      const { status, headers, body } = chooseReply(replies(), request.headers);
      response.writeHead(status, headers).end(body);
    } catch (error) {
      next(error);
    }
  };
}
