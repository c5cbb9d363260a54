import {
  getLegalDocument,
  type LegalDocument,
} from '../../../domain/account/legalDocuments';
import {formatAppUrl, type LinkTarget, parseLink} from '../../../domain/links';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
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

const NOT_FOUND_PAGE = {
  heading: 'This link doesn’t work',
  paragraphs: [
    'It may be incomplete. If it was an invite, the organizer may have withdrawn it.',
  ],
};

/** The return address of the processor's card page, which the app intercepts. */
const CARD_ENTRY_PAGE = {
  heading: 'Almost done',
  paragraphs: ['Return to the Anyspoke app to finish adding your card.'],
};

export async function getLinkResponse(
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
      return createLegalResponse(getLegalDocument(DEFAULT_LOCALE, 'privacy'));
    case '/delete-account':
      return createLegalResponse(getLegalDocument(DEFAULT_LOCALE, 'deletion'));
    case '/card-entry':
      return createPageResponse(200, CARD_ENTRY_PAGE);
  }
  const target = parseLink(path);
  return target
    ? getTargetResponse(dependencies, target, clientAddress)
    : createPageResponse(404, NOT_FOUND_PAGE);
}

/** Only a sticker and an invite reach people without the app, so only they have store links. */
async function getTargetResponse(
  dependencies: Dependencies,
  target: LinkTarget,
  clientAddress: string,
): Promise<LinkResponse> {
  const storeLinks = getStoreLinks(dependencies.configuration);
  if (target.kind === 'bike') {
    const {status, page} = await loadBikePage(
      dependencies,
      target.id,
      clientAddress,
    );
    return createPageResponse(status, {...page, storeLinks});
  }
  if (target.kind === 'invite') {
    const page = await loadInvitePage(dependencies, target.id);
    return page
      ? createPageResponse(200, {...page, storeLinks})
      : createPageResponse(404, NOT_FOUND_PAGE);
  }
  return createPageResponse(200, {
    heading: 'Continue in the app',
    paragraphs: [
      'Open this page on your phone to continue in the Anyspoke app.',
    ],
    link: {label: DEFAULT_LOCALE.t('pages.openApp'), url: formatAppUrl(target)},
  });
}

function getStoreLinks({APP_STORE_URL, PLAY_STORE_URL}: Configuration) {
  return [
    {label: 'Get it for iPhone', url: APP_STORE_URL},
    {label: 'Get it for Android', url: PLAY_STORE_URL},
  ].filter(({url}) => url !== '');
}

function createJsonResponse(value: unknown): LinkResponse {
  return {
    status: 200,
    contentType: 'application/json',
    body: JSON.stringify(value),
  };
}

function createLegalResponse({
  title,
  introduction,
  sections,
}: LegalDocument): LinkResponse {
  const page = {heading: title, paragraphs: [introduction], sections};
  return createPageResponse(200, page);
}

function createPageResponse(status: number, page: PageContent): LinkResponse {
  return {status, contentType: 'text/html', body: renderMailHtml(page)};
}
