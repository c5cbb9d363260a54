import {z} from 'zod';
import {bikeCodeSchema} from './fleet/bikeCode';
import {getInviteBookingId} from './schemas/booking';
import {idSchema} from './schemas/common';

/** What a link, a notification or a reminder opens. */
export const linkTargetSchema = z.union([
  z.object({
    kind: z.enum(['receipt', 'booking', 'invite', 'share', 'ticket', 'report']),
    id: idSchema,
  }),
  z.object({kind: z.literal('bike'), id: bikeCodeSchema}),
  z.object({kind: z.enum(['map', 'ride', 'wallet', 'promotions', 'id-check'])}),
]);
export type LinkTarget = z.infer<typeof linkTargetSchema>;

/** Release 1.0.0 gave notifications the kind `invite`, whose screen accepts the invite. */
export function migrateNotificationTarget(target: LinkTarget): LinkTarget {
  return target.kind === 'invite'
    ? {kind: 'booking', id: getInviteBookingId(target.id)}
    : target;
}

export function formatLinkPath(target: LinkTarget): string {
  return 'id' in target
    ? `${target.kind}/${encodeURIComponent(target.id)}`
    : target.kind;
}

export function formatAppUrl(target: LinkTarget): string {
  return `anyspoke://${formatLinkPath(target)}`;
}

/** Reads the target from the last path segments of an app or https URL. */
export function parseLink(url: string): LinkTarget | null {
  const segments = url
    .replace(/[?#].*$/, '')
    // A space in a bike code is the only character of a valid id that a URL encodes.
    .replaceAll('%20', ' ')
    .split('/')
    .filter(segment => segment !== '');
  return (
    linkTargetSchema.safeParse({kind: segments.at(-2), id: segments.at(-1)})
      .data ??
    linkTargetSchema.safeParse({kind: segments.at(-1)}).data ??
    null
  );
}
