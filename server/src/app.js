import express from 'express';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import {z} from 'zod';

import {UnavailableError} from './errors.js';

const MAX_BODY_BYTES = 32 * 1024;
const RATE_LIMIT_WINDOW_MS = 60000;

const verifyBodySchema = z.object(
  {
    installId: z.guid('must be a UUID'),
    receiptId: z
      .string(
        'must be "apple:<signed transaction>" or "google:<purchase token>"',
      )
      .regex(/^(apple|google):[!-~]+$/),
  },
  'must be a JSON object',
);

const healthQuerySchema = z.object({
  store: z.enum(['apple', 'google'], 'must be "apple" or "google"').optional(),
});

// Some proxies append the client's port: 192.0.2.1:4711 or [2001:db8::1]:4711.
function getRateLimitKey({ip = ''}) {
  const match = /^([\d.]+):\d+$/.exec(ip) ?? /^\[(.+)\](:\d+)?$/.exec(ip);
  return ipKeyGenerator(match ? match[1] : ip);
}

function sendValidationError(response, error) {
  const [{path, message}] = error.issues;
  const field = path[0] ?? 'body';
  response.status(400).json({error: `${field} ${message}`, field});
}

// Headers, query strings and bodies can hold a receipt, so none is logged.
const logSerializers = {
  req: request => ({method: request.method, path: request.url.split('?')[0]}),
  res: response => ({statusCode: response.statusCode}),
};

// Express identifies an error handler by its four parameters.
function handleError(error, request, response, _next) {
  if (error instanceof UnavailableError) {
    response.err = error;
    response.status(503).json({error: 'Service unavailable; retry later'});
  } else if (error.type === 'entity.too.large') {
    const message = `body must be at most ${MAX_BODY_BYTES} bytes`;
    response.status(413).json({error: message, field: 'body'});
  } else if (error.expose) {
    // A body parser error quotes the body, so it is neither logged nor sent.
    const message = 'body must be valid UTF-8 JSON';
    response.status(error.status).json({error: message, field: 'body'});
  } else {
    response.err = error;
    response.status(500).json({error: 'Internal server error'});
  }
}

export function createApp({
  config,
  database,
  storeHealth,
  verificationService,
  logger,
}) {
  const limitRate = rateLimit({
    windowMs: RATE_LIMIT_WINDOW_MS,
    limit: config.rateLimitPerMinute,
    keyGenerator: getRateLimitKey,
    standardHeaders: true,
    legacyHeaders: false,
    message: {error: 'Too many requests; retry later'},
  });
  const parseJson = express.json({limit: MAX_BODY_BYTES});

  async function handleHealth(request, response) {
    response.set('Cache-Control', 'no-store');
    const {data, error} = healthQuerySchema.safeParse(request.query);
    if (error) {
      sendValidationError(response, error);
      return;
    }
    await Promise.all([
      database.checkConnection(),
      data.store && storeHealth.checkStore(data.store),
    ]);
    response.json({status: 'ok'});
  }

  async function handleVerify(request, response) {
    const {data, error} = verifyBodySchema.safeParse(request.body);
    if (error) {
      sendValidationError(response, error);
      return;
    }
    response.json(await verificationService.verifyReceipt(data));
  }

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(pinoHttp({logger, serializers: logSerializers}));
  app.use(helmet());
  app.get('/health', handleHealth);
  app.post('/entitlement/verify', limitRate, parseJson, handleVerify);
  app.use((request, response) => {
    response.status(404).json({error: 'Not found'});
  });
  app.use(handleError);
  return app;
}
