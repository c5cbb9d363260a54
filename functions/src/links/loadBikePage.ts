import {HttpsError} from 'firebase-functions/https';
import {calculateRideQuote} from '../../../domain/billing/rideQuote';
import {formatAppUrl} from '../../../domain/links';
import {
  formatBikeName,
  formatMoney,
  formatOperatorName,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Bike, Fleet} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {loadBikeMatches} from '../fleets/findBikeByCode';
import {loadOperator, loadPricing} from '../fleets/loadDocuments';
import type {PageContent} from '../mail/renderMail';

const QUOTED_MINUTES = 15;

interface BikeOffer {
  bikeName: string;
  operatorName: string;
  price: string;
}

/** The public page of `/bike/{code}`. It omits the bike's position and `status`. */
export async function loadBikePage(
  locale: Locale,
  dependencies: Dependencies,
  code: string,
  clientAddress: string,
): Promise<{status: number; page: PageContent}> {
  const {t} = locale;
  const link = {
    label: t('pages.openApp'),
    url: formatAppUrl({kind: 'bike', id: code}),
  };
  try {
    await commitRateLimitUse(
      dependencies,
      'bikePagesPerIpAddress',
      clientAddress,
    );
  } catch (error) {
    rethrowUnlessRefusal(error);
    return {
      status: 429,
      page: {
        heading: t('pages.bike.rateLimited.heading'),
        paragraphs: [t('pages.bike.rateLimited.body')],
        link,
      },
    };
  }

  const matches = await loadBikeMatches(dependencies, null, code);
  const offers = await Promise.all(
    matches.map(
      ({bike, fleet}) =>
        bike && fleet && loadOffer(locale, dependencies, bike, fleet),
    ),
  );
  const page = createOffersPage(
    locale,
    offers.filter(offer => offer !== null),
  );
  if (page) {
    return {status: 200, page: {...page, link}};
  }
  // Also the page of a private bike, whose riders open it in the app.
  return {
    status: 404,
    page: {
      heading: t('pages.bike.unknown.heading'),
      paragraphs: [t('pages.bike.unknown.body')],
      link,
    },
  };
}

/** Null when the operator or the pricing is missing or invalid. */
async function loadOffer(
  locale: Locale,
  dependencies: Dependencies,
  bike: Bike,
  fleet: Fleet,
): Promise<BikeOffer | null> {
  const [operator, pricing] = await Promise.all([
    loadOperator(dependencies, fleet).catch(rethrowUnlessRefusal),
    loadPricing(dependencies, fleet.id, bike.type).catch(rethrowUnlessRefusal),
  ]);
  if (!operator || !pricing) {
    return null;
  }
  const {totalCents} = calculateRideQuote({
    pricing,
    operator,
    coupons: [],
    durationMinutes: QUOTED_MINUTES,
    nowMs: dependencies.getCurrentTimeMs(),
  });
  return {
    bikeName: formatBikeName(locale, bike.type, bike.qrCode),
    operatorName: formatOperatorName(locale, operator),
    price: formatMoney(locale, totalCents, dependencies.configuration.CURRENCY),
  };
}

function createOffersPage(
  {t}: Locale,
  offers: BikeOffer[],
): PageContent | null {
  const [offer, secondOffer] = offers;
  if (!offer) {
    return null;
  }
  if (!secondOffer) {
    return {
      heading: offer.bikeName,
      paragraphs: [t('pages.bike.instruction')],
      rows: [
        {label: t('pages.bike.operator'), value: offer.operatorName},
        {
          label: t('pages.bike.price', {minutes: QUOTED_MINUTES}),
          value: offer.price,
          isEmphasized: true,
        },
      ],
    };
  }
  return {
    heading: t('pages.bike.ambiguous.heading'),
    paragraphs: [t('pages.bike.ambiguous.body', {minutes: QUOTED_MINUTES})],
    rows: offers.map(({bikeName, operatorName, price}) => ({
      label: `${operatorName} · ${bikeName}`,
      value: price,
    })),
  };
}

function rethrowUnlessRefusal(error: unknown): undefined {
  if (!(error instanceof HttpsError)) {
    throw error;
  }
}
