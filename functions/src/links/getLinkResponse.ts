import {
  getLegalDocument,
  type LegalDocument,
} from '../../../domain/account/legalDocuments';
import {formatAppUrl, type LinkTarget, parseLink} from '../../../domain/links';
import type {Locale} from '../../../domain/localization/locale';
import type {Configuration} from '../core/configuration';
import type {Dependencies} from '../core/dependencies';
import {type PageContent, renderMailHtml} from '../mail/renderMail';
import {getAndroidAssociation, getAppleAssociation} from './appAssociations';
import {loadBikePage} from './loadBikePage';
import {loadInvitePage} from './loadInvitePage';

interface LinkResponse {
  status: number;
  contentType: 'application/json' | 'text/html';
  body: string;
}

export async function getLinkResponse(
  locale: Locale,
  dependencies: Dependencies,
  path: string,
  clientAddress: string,
): Promise<LinkResponse> {
  const {configuration} = dependencies;
  switch (path.replace(/\/$/, '')) {
    case '/.well-known/apple-app-site-association':
      return createJsonResponse(getAppleAssociation(configuration));
    case '/.well-known/assetlinks.json':
      return createJsonResponse(getAndroidAssociation(configuration));
    case '/privacy':
      return createLegalResponse(locale, getLegalDocument(locale, 'privacy'));
    case '/delete-account':
      return createLegalResponse(locale, getLegalDocument(locale, 'deletion'));
    case '/card-entry':
      // The return address of the processor's card page, which the app intercepts.
      return createPageResponse(locale, 200, {
        heading: locale.t('pages.cardEntry.heading'),
        paragraphs: [locale.t('pages.cardEntry.body')],
      });
  }
  const target = parseLink(path);
  return target
    ? getTargetResponse(locale, dependencies, target, clientAddress)
    : createNotFoundResponse(locale);
}

/** Only the kinds `bike` and `invite` are opened without the app, so only they have `storeLinks`. */
async function getTargetResponse(
  locale: Locale,
  dependencies: Dependencies,
  target: LinkTarget,
  clientAddress: string,
): Promise<LinkResponse> {
  const {t} = locale;
  const storeLinks = getStoreLinks(locale, dependencies.configuration);
  if (target.kind === 'bike') {
    const {status, page} = await loadBikePage(
      locale,
      dependencies,
      target.id,
      clientAddress,
    );
    return createPageResponse(locale, status, {...page, storeLinks});
  }
  if (target.kind === 'invite') {
    const page = await loadInvitePage(locale, dependencies, target.id);
    return page
      ? createPageResponse(locale, 200, {...page, storeLinks})
      : createNotFoundResponse(locale);
  }
  return createPageResponse(locale, 200, {
    heading: t('pages.appLink.heading'),
    paragraphs: [t('pages.appLink.body')],
    link: {label: t('pages.openApp'), url: formatAppUrl(target)},
  });
}

function getStoreLinks(
  {t}: Locale,
  {APP_STORE_URL, PLAY_STORE_URL}: Configuration,
) {
  return [
    {label: t('pages.appStore'), url: APP_STORE_URL},
    {label: t('pages.playStore'), url: PLAY_STORE_URL},
  ].filter(({url}) => url !== '');
}

function createJsonResponse(value: unknown): LinkResponse {
  return {
    status: 200,
    contentType: 'application/json',
    body: JSON.stringify(value),
  };
}

function createLegalResponse(
  locale: Locale,
  {title, introduction, sections}: LegalDocument,
): LinkResponse {
  const page = {heading: title, paragraphs: [introduction], sections};
  return createPageResponse(locale, 200, page);
}

function createNotFoundResponse(locale: Locale): LinkResponse {
  return createPageResponse(locale, 404, {
    heading: locale.t('pages.notFound.heading'),
    paragraphs: [locale.t('pages.notFound.body')],
  });
}

function createPageResponse(
  {language}: Locale,
  status: number,
  page: PageContent,
): LinkResponse {
  return {
    status,
    contentType: 'text/html',
    body: renderMailHtml({...page, language}),
  };
}
