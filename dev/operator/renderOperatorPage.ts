import escapeHtml from 'escape-html';
import type {FormField, OperatorForm, OperatorSection} from './operatorSection';

const STYLE_SHEET = `
body { max-width: 860px; margin: 0 auto; padding: 20px; background: #081041; color: #fff; font: 15px/1.5 system-ui, sans-serif }
nav, .controls { display: flex; flex-wrap: wrap; gap: 10px 20px; align-items: end }
a { color: #A0A3BD; text-decoration: none }
a[aria-current="true"] { color: #FED428; border-bottom: 2px solid }
form, [role="status"] { margin: 20px 0; padding: 20px; border-radius: 20px; background: #282F5A }
[role="status"] { border-left: 5px solid #FED428; white-space: pre-wrap }
h2 { margin: 0 0 10px; font-size: 18px }
form p { margin: 0 0 10px; color: #A0A3BD; white-space: pre-wrap }
img { height: 160px; margin: 0 10px 10px 0; border-radius: 10px }
label { display: grid; gap: 5px }
input, select, button { padding: 10px 15px; border: 0; border-radius: 10px; font: inherit }
button { background: #FED428; color: #081041; font-weight: 600; cursor: pointer }`;

interface OperatorPage {
  sections: OperatorSection[];
  sectionId: string;
  forms: OperatorForm[];
  statusMessage: string | null;
}

export function renderOperatorPage({
  sections,
  sectionId,
  forms,
  statusMessage,
}: OperatorPage): string {
  const links = sections.map(
    ({id, title}) =>
      `<a href="/${id}" aria-current="${id === sectionId}">${escapeHtml(title)}</a>`,
  );
  const cards = forms.map(form => renderForm(sectionId, form));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Anyspoke operator page</title>
<style>${STYLE_SHEET}</style>
<h1>Operator page</h1>
<nav>${links.join('')}</nav>
${statusMessage ? `<p role="status">${escapeHtml(statusMessage)}</p>` : ''}
${cards.join('') || '<p>Nothing is waiting.</p>'}
</html>`;
}

function renderForm(
  sectionId: string,
  {title, details = [], jpegImages = [], fields, buttons}: OperatorForm,
): string {
  const paragraphs = details.map(text => `<p>${escapeHtml(text)}</p>`);
  const images = jpegImages.map(
    bytes =>
      `<img alt="Rider's photo" src="data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}">`,
  );
  const submitButtons = buttons.map(
    ({action, label}) =>
      `<button formaction="/${sectionId}/${action}">${escapeHtml(label)}</button>`,
  );
  return `<form method="post" aria-label="${escapeHtml(title)}">
<h2>${escapeHtml(title)}</h2>${paragraphs.join('')}${images.join('')}
<div class="controls">${fields.map(renderField).join('')}${submitButtons.join('')}</div>
</form>`;
}

function renderField(field: FormField): string {
  switch (field.kind) {
    case 'hidden':
      return `<input type="hidden" name="${field.name}" value="${escapeHtml(field.value)}">`;
    case 'text':
      return `<label>${escapeHtml(field.label)}<input name="${field.name}" value="${escapeHtml(field.value ?? '')}"></label>`;
    case 'select': {
      const options = field.options.map(
        ({value, label}) =>
          `<option value="${escapeHtml(value)}">${escapeHtml(label)}</option>`,
      );
      return `<label>${escapeHtml(field.label)}<select name="${field.name}">${options.join('')}</select></label>`;
    }
  }
}
