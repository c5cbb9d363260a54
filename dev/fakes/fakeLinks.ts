import type {LinkService} from '../../src/services/device';
import {createEmitter} from './emitter';

interface FakeLinks extends LinkService {
  /** While nothing watches links, `url` becomes the app's launch URL. */
  openUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  let launchUrl: string | null = null;
  return {
    watchLinks(listener) {
      if (launchUrl !== null) {
        listener(launchUrl);
        launchUrl = null;
      }
      return urls.subscribe(listener);
    },
    openUrl(url) {
      if (urls.hasListeners()) {
        urls.emit(url);
      } else {
        launchUrl = url;
      }
    },
  };
}
