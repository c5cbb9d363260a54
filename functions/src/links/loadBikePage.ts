import {HttpsError} from 'firebase-functions/https';
import {calculateRideQuote} from '../../../domain/billing/rideQuote';
import {formatAppUrl} from '../../../domain/links';
import {formatBikeName, formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {Bike, Fleet} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {loadBikeMatches} from '../fleets/findBikeByCode';
import {loadOperator, loadPricing} from '../fleets/loadDocuments';
import type {PageContent} from '../mail/renderMail';

const QUOTED_MINUTES = 15;

const RATE_LIMITED_PAGE = {
  heading: 'Try again later',
  paragraphs: [
    'Too many bikes were looked up from your network. The Anyspoke app can still open this one.',
  ],
};

/** Also the page of a private bike, whose riders open it in the app. */
const UNKNOWN_BIKE_PAGE = {
  heading: 'We can’t find this bike',
  paragraphs: [
    'Check the code on the sticker. If your fleet is for members only, open the bike in the Anyspoke app.',
  ],
};

interface BikeOffer {
  bikeName: string;
  operatorName: string;
  price: string;
}

/** What a browser shows for a bike's sticker. It has no position and no status. */
export async function loadBikePage(
  dependencies: Dependencies,
  code: string,
  clientAddress: string,
): Promise<{status: number; page: PageContent}> {
  const link = {
    label: 'Open in Anyspoke',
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
    return {status: 429, page: {...RATE_LIMITED_PAGE, link}};
  }

  const matches = await loadBikeMatches(dependencies, null, code);
  const offers = await Promise.all(
    matches.map(
      ({bike, fleet}) => bike && fleet && loadOffer(dependencies, bike, fleet),
    ),
  );
  const page = createOffersPage(offers.filter(offer => offer !== null));
  return page
    ? {status: 200, page: {...page, link}}
    : {status: 404, page: {...UNKNOWN_BIKE_PAGE, link}};
}

/** Null when the operator or the pricing is missing or invalid. */
async function loadOffer(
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
    bikeName: formatBikeName(DEFAULT_LOCALE, bike.type, bike.qrCode),
    operatorName: operator.name,
    price: formatMoney(
      DEFAULT_LOCALE,
      totalCents,
      dependencies.configuration.CURRENCY,
    ),
  };
}

function createOffersPage(offers: BikeOffer[]): PageContent | null {
  const [offer, secondOffer] = offers;
  if (!offer) {
    return null;
  }
  if (!secondOffer) {
    return {
      heading: offer.bikeName,
      paragraphs: ['To ride it, scan the sticker with the Anyspoke app.'],
      rows: [
        {label: 'Operator', value: offer.operatorName},
        {
          label: `${QUOTED_MINUTES} minutes, with tax`,
          value: offer.price,
          isEmphasized: true,
        },
      ],
    };
  }
  return {
    heading: 'Several bikes have this code',
    paragraphs: [
      `These are their prices for ${QUOTED_MINUTES} minutes, with tax. To ride, scan the sticker with the Anyspoke app.`,
    ],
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
