import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import {createLocale} from '../../../domain/localization/locale';
import {resolveLocaleSettings} from '../../../domain/localization/localeSettings';
import {getClientAddress} from '../core/callable';
import type {Dependencies} from '../core/dependencies';
import {getLinkResponse} from './getLinkResponse';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
  Vary: 'Accept-Language',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves the root of `LINK_BASE_URL`. No request changes a rider's data. */
export async function serveLinks(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const {status, contentType, body} = await getLinkResponse(
    createLocale(resolveLocaleSettings(request.acceptsLanguages())),
    dependencies,
    request.path,
    getClientAddress(request),
  );
  response.status(status).set(RESPONSE_HEADERS).type(contentType).send(body);
}
