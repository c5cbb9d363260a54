import type {Unsubscribe} from './subscription';

export interface LinkService {
  /**
   * Calls `listener` with the URL that launched the app, with each later URL,
   * and with the URL of each notification that the rider presses.
   */
  watchLinks(listener: (url: string) => void): Unsubscribe;
}
