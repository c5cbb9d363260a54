import {onRequest} from 'firebase-functions/https';
import {getRuntimeDependencies} from '../core/dependencies';
import {FUNCTION_OPTIONS} from '../core/functionOptions';
import {getLinkResponse} from './getLinkResponse';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves the root of `LINK_BASE_URL`. No request writes anything. */
export const serveLinks = onRequest(
  FUNCTION_OPTIONS,
  async (request, response) => {
    const {status, contentType, body} = await getLinkResponse(
      getRuntimeDependencies(),
      request.path,
    );
    response.status(status).set(RESPONSE_HEADERS).type(contentType).send(body);
  },
);
