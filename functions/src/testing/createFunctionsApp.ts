import express from 'express';

/** Routes `/<name>` to each function, with the body parsing that Cloud Functions applies. */
export function createFunctionsApp(functions) {
  const app = express();
  const parseJson = express.json({ limit: '32mb', verify: (request, _response, body) => (request.rawBody = body) });
  for (const [name, handler] of Object.entries(functions)) app.all(`/${name}`, parseJson, handler);
  return app;
}
