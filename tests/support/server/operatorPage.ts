import type {TestBackend} from './backend';

/** Submits a form of the operator page; `actionPath` is `<section id>/<action>`. */
export async function submitOperatorAction(
  {addresses}: TestBackend,
  actionPath: string,
  fields: Record<string, string>,
): Promise<void> {
  const {status} = await fetch(`${addresses.operatorPageUrl}/${actionPath}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  if (status !== 303) {
    throw new Error(`Operator action ${actionPath} returned status ${status}`);
  }
}
