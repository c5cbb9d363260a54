import {useEffect} from 'react';
import {z} from 'zod';
import type {CardEntryPageProps} from '../../../src/services/payments';

const returnMessageSchema = z.object({returnUrl: z.string()});

/** A page cannot observe its iframe's redirects, so the processor posts the URL. */
export function PreviewCardEntryPage({
  url,
  returnUrl,
  onReturn,
}: CardEntryPageProps) {
  useEffect(() => {
    function handleMessage({origin, data}: MessageEvent<unknown>) {
      const redirectUrl = returnMessageSchema.safeParse(data).data?.returnUrl;
      if (
        origin === new URL(url).origin &&
        redirectUrl?.startsWith(returnUrl)
      ) {
        onReturn(redirectUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, returnUrl, onReturn]);

  return <iframe className="card-entry-page" title="Card details" src={url} />;
}
