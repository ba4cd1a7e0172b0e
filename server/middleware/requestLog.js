/** Logs the route's pattern, never the address: a path or query can hold a name or a secret. */
export const requestLog = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.on("finish", () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms,
    });
  });
  next();
};
