import {formatLinkPath, type LinkTarget} from '../../../domain/links';
import type {Dependencies} from './dependencies';

/** The URL of `target` for an email. `serveLinks` answers it. */
export function formatLinkUrl(
  {configuration}: Dependencies,
  target: LinkTarget,
): string {
  return `${configuration.LINK_BASE_URL}/${formatLinkPath(target)}`;
}
