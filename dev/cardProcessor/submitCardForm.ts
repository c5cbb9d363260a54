/** Submits the hosted card page, and returns the URL that it redirects to. */
export function submitCardForm(
  pageUrl: string,
  cardNumber: string,
): Promise<string> {
  return submitForm(pageUrl, {cardNumber});
}

/** Answers the 3-D Secure page, and returns the URL that it redirects to. */
export function submitAuthenticationForm(
  pageUrl: string,
  answer: 'confirm' | 'reject',
): Promise<string> {
  return submitForm(pageUrl, {answer});
}

async function submitForm(
  pageUrl: string,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  const redirectUrl = response.headers.get('Location');
  if (redirectUrl === null) {
    throw new Error(
      `Expected a redirect from ${pageUrl}, received status ${response.status}`,
    );
  }
  return redirectUrl;
}
