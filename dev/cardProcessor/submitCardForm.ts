/** Submits the hosted card page as a browser does, and returns the URL that it redirects to. */
export async function submitCardForm(
  pageUrl: string,
  cardNumber: string,
): Promise<string> {
  const response = await fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({cardNumber}),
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
