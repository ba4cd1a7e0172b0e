import helmet from "helmet";

const isLoopback = (address) => /^(::1$|(::ffff:)?127\.)/.test(address);

export const trustedProxies = (config) =>
  config.trustedProxies ?? ((address, hop) => hop === 0 && isLoopback(address));

export function securityHeaders({ publicUrl, sentryDsn }) {
  const isSecure = publicUrl.startsWith("https:");
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:", "https:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", publicUrl.replace(/^http/, "ws"), ...crashReports],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

export function neverStore(_request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}
