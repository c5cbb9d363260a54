import escapeHtml from 'escape-html';
import {formatMoney} from '../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../domain/localization/locale';
import type {Charge} from './processorState';
import {TEST_CARD_EXPIRY_YEAR, TEST_CARD_LIST} from './testCards';

const STYLE_SHEET = `
* { box-sizing: border-box; }
body { max-width: 440px; margin: 0 auto; padding: 20px; background: #f5f6fa; color: #14183a; font: 15px/1.4 system-ui, sans-serif; }
header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 15px; }
h1 { margin: 0; font-size: 16px; }
h2 { margin: 25px 0 10px; font-size: 15px; }
mark { padding: 3px 10px; border-radius: 10px; background: #ffe9a8; font-size: 12px; font-weight: 600; }
label { display: block; flex: 1; margin-bottom: 15px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 5px 15px; border: 1px solid #858aa3; border-radius: 10px; background: #fff; color: inherit; font: 16px system-ui, sans-serif; }
input { margin-top: 5px; }
button { cursor: pointer; }
small { display: block; color: #565b78; font-size: 13px; font-weight: 400; }
[role=alert] { margin: -5px 0 15px; color: #b91c1c; }
.row { display: flex; gap: 15px; }
.submit { border: 0; background: #4338ca; color: #fff; font-weight: 600; }
.test-card { margin-bottom: 8px; border-color: #d5d8e5; text-align: left; }`;

const FORM_SCRIPT = `
const [form] = document.forms;
const {cardNumber} = form;
cardNumber.addEventListener('input', () => {
  if (cardNumber.selectionStart === cardNumber.value.length) {
    cardNumber.value = cardNumber.value.replace(/\\D/g, '').replace(/\\d{4}(?=\\d)/g, '$& ');
  }
});
for (const button of document.querySelectorAll('.test-card')) {
  button.addEventListener('click', () => {
    cardNumber.value = button.value;
    form.scrollIntoView({block: 'end'});
  });
}`;

export function renderCardForm({cardNumber = '', error = ''} = {}): string {
  const testCardButtons = TEST_CARD_LIST.map(
    ({number, brand, description}) =>
      `<button class="test-card" value="${number}">${number}<small>${brand} · ${description}</small></button>`,
  );
  return renderPage(`
<form method="post">
  <label>Card number
    <input name="cardNumber" value="${escapeHtml(cardNumber)}" inputmode="numeric" autocomplete="off" placeholder="1234 1234 1234 1234" required>
  </label>
  ${error && `<p role="alert">${escapeHtml(error)}</p>`}
  <div class="row">
    <label>Expiry <input value="12/${TEST_CARD_EXPIRY_YEAR % 100}" readonly></label>
    <label>Security code <input value="123" readonly></label>
  </div>
  <button class="submit">Save card</button>
</form>
<h2>Test cards <small>No money moves. Choose one to fill in its number.</small></h2>
${testCardButtons.join('\n')}
<script>${FORM_SCRIPT}</script>`);
}

export function renderAuthenticationForm({
  amountCents,
  currency,
  last4,
  operator,
  description = '',
}: Charge): string {
  return renderPage(`
<h2>Pay ${formatMoney(DEFAULT_LOCALE, amountCents, currency)} to ${escapeHtml(operator?.name ?? 'Anyspoke')}? <small>${escapeHtml(description)}</small></h2>
<p>This page stands in for the 3-D Secure check of the card that ends in ${last4}.</p>
<form method="post">
  <p><button class="submit" name="answer" value="confirm">Confirm payment</button></p>
  <p><button name="answer" value="reject">Reject payment</button></p>
</form>`);
}

/** A parent page cannot observe its iframe's redirect, so it receives the URL as a message. */
export function renderFramedReturn(returnUrl: string): string {
  return renderPage(`
<p data-return-url="${escapeHtml(returnUrl)}">Returning to Anyspoke…</p>
<script>
const {returnUrl} = document.querySelector('[data-return-url]').dataset;
window.parent.postMessage({returnUrl}, '*');
</script>`);
}

export function renderExpiredSession(): string {
  return renderPage('<p>This page has expired. Go back and try again.</p>');
}

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sandbox Payments</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><h1>Sandbox Payments</h1><mark>Test mode</mark></header>
${content}
</body>
</html>`;
}
