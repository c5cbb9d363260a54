import escapeHtml from 'escape-html';
import {formatLinkPath, type LinkTarget} from '../../../domain/links';
import {createLocale} from '../../../domain/localization/locale';
import type {MailBlock, MailMessage} from '../../../domain/schemas/mail';
import type {RenderedMail} from '../clients/mailer';
import type {Dependencies} from '../core/dependencies';

type MailContent = Omit<MailMessage, 'to' | 'subject' | 'attachments'>;
type Link = NonNullable<MailMessage['link']>;

/** A public web page, which shares the HTML layout of a mail. */
export interface PageContent extends MailContent {
  /** Shown before `link`, which then becomes the secondary action. */
  storeLinks?: Link[];
}

/** A longer word in a table's value would widen the page beyond a 320 px screen. */
const MAX_UNBROKEN_WORD_LENGTH = 16;

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:20px;background:#081041;font:16px/1.5 Helvetica,Arial,sans-serif',
  brand:
    'max-width:520px;margin:0 auto 15px;color:#FED428;font-size:22px;font-weight:bold',
  panel:
    'max-width:480px;margin:0 auto;padding:30px 20px;border-radius:20px;background:#FFFFFF;color:#081041;overflow-wrap:anywhere',
  heading: 'margin:0 0 15px;font-size:22px;line-height:1.3',
  sectionHeading: 'margin:30px 0 5px;font-size:18px',
  paragraph: 'margin:0 0 15px',
  cell: 'padding:5px 0',
  table:
    'width:100%;border-collapse:collapse;color:#081041;overflow-wrap:break-word',
  emphasizedRow: 'border-top:1px dashed #6B7280;font-weight:bold',
  link: 'display:inline-block;padding:15px 20px;border-radius:15px;background:#FED428;color:#081041;font-weight:bold;text-decoration:none;text-align:center',
  secondaryLink:
    'display:block;padding:10px;color:#081041;font-weight:bold;text-align:center',
};

export function renderMail(message: MailMessage): RenderedMail {
  return {
    to: message.to,
    subject: message.subject,
    text: renderMailText(message),
    html: renderMailHtml(message),
  };
}

function renderMailText({
  language,
  sections = [],
  link,
  ...firstBlock
}: MailContent): string {
  const {t} = createLocale(null, language);
  return [
    ...[firstBlock, ...sections].flatMap(({heading, paragraphs, rows = []}) => [
      heading,
      ...paragraphs,
      rows
        .map(({label, value}) => t('messages.labeledValue', {label, value}))
        .join('\n'),
    ]),
    link
      ? t('messages.labeledValue', {label: link.label, value: link.url})
      : '',
  ]
    .filter(text => text !== '')
    .join('\n\n');
}

export function renderMailHtml(content: PageContent): string {
  const {
    language = 'en',
    heading,
    sections = [],
    link,
    storeLinks = [],
  } = content;
  const blockElements = [
    ...renderBlockBody(content),
    ...sections.flatMap(section => [
      `<h2 style="${STYLES.sectionHeading}">${escapeHtml(section.heading)}</h2>`,
      ...renderBlockBody(section),
    ]),
  ];
  const linkStyle = storeLinks.length > 0 ? STYLES.secondaryLink : STYLES.link;
  const linkElements = [
    ...storeLinks.map(storeLink =>
      renderLink(storeLink, `${STYLES.link};display:block`),
    ),
    link ? renderLink(link, linkStyle) : '',
  ];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.brand}">Anyspoke</div>
<div style="${STYLES.panel}">
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${blockElements.join('\n')}
${linkElements.join('\n')}
</div>
</body>
</html>`;
}

function renderBlockBody({paragraphs, rows = []}: MailBlock): string[] {
  const rowElements = rows.map(
    ({label, value, isEmphasized}) =>
      `<tr style="${isEmphasized ? STYLES.emphasizedRow : ''}">` +
      `<td valign="top" style="${STYLES.cell}">${escapeHtml(label)}</td>` +
      `<td align="right" valign="top" style="${STYLES.cell};padding-left:10px;${getValueStyle(value)}">${escapeHtml(value)}</td></tr>`,
  );
  const table = `<table role="presentation" style="${STYLES.table}">${rowElements.join('')}</table>`;
  return [...paragraphs.map(renderParagraph), rows.length > 0 ? table : ''];
}

function renderLink({label, url}: Link, style: string): string {
  return `<p><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;
}

function renderParagraph(text: string): string {
  return `<p style="${STYLES.paragraph}">${escapeHtml(text).replace(/\r?\n/g, '<br>')}</p>`;
}

function getValueStyle(value: string): string {
  if (value.split(' ').some(word => word.length > MAX_UNBROKEN_WORD_LENGTH)) {
    return 'overflow-wrap:anywhere;hyphens:auto';
  }
  // Without `nowrap`, a line can break between the sign and the digits of an amount.
  return value.includes(' ') ? '' : 'white-space:nowrap';
}

/** The URL of `target` for an email. `serveLinks` serves it. */
export function formatLinkUrl(
  {configuration}: Dependencies,
  target: LinkTarget,
): string {
  return `${configuration.LINK_BASE_URL}/${formatLinkPath(target)}`;
}
