import { Router } from "express";
import serveCompressed from "express-static-gzip";
import { basename } from "node:path";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const SCREEN_PATH = /^\/(?!_expo\/|assets\/)[^.]*$/;

/** Serves the built web app. Any path that does not name a file is one of its screens. */
export function serveWebApp(root: string): Router {
  const files = serveCompressed(root, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, path) {
        const policy = HASHED_NAME.test(basename(path))
          ? "public, max-age=31536000, immutable"
          : "no-cache";
        response.setHeader("Cache-Control", policy);
      },
    },
  });
  return Router()
    .use(files)
    .get(SCREEN_PATH, (request, response, next) => {
      request.url = "/index.html";
      files(request, response, next);
    });
}
