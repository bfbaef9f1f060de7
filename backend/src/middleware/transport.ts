import { Refusal } from "@lotbay/contract";
import type { RequestHandler } from "express";
import helmet from "helmet";
import { isLoopback } from "../loopback";

// React Native Web adds its rules through the CSSOM to an empty <style>, which this hash permits.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

/** HSTS, and a policy that lets the web app load and call nothing but its own origin. */
export const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", EMPTY_STYLE],
      imgSrc: ["'self'", "data:"],
      fontSrc: ["'self'"],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: "deny" },
});

/** The API's answers are never pages, so they need few headers, and none may be stored. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("Strict-Transport-Security", "max-age=31536000; includeSubDomains");
  response.setHeader("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'");
  response.setHeader("X-Content-Type-Options", "nosniff");
  next();
};

/** Behind a proxy the port itself is plain, so refuse whatever did not reach the proxy encrypted. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && !isLoopback(request.ip ?? "")) throw new Refusal("https_required");
  next();
};
