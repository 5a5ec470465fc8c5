import escapeHtml from 'escape-html';

import { COLORS } from './colors.ts';
import type { Language } from './enums.ts';

interface Link {
  label: string;
  url: string;
}

export interface MessageContent {
  title: string;
  body: string;
  action?: Link;
}

interface Message extends MessageContent {
  language: Language;
  senderName: string;
  logoUrl?: string;
  footer: string;
  footerLinks?: Link[];
}

function renderLink({ label, url }: Link, style: string): string {
  return `<a href="${escapeHtml(url)}" style="display:block;padding:17px;border-radius:18px;font-size:16px;font-weight:600;text-align:center;text-decoration:none;${style}">${escapeHtml(label)}</a>`;
}

/** The layout of e-mails and link pages. Styles are inline because mail clients drop style sheets. */
export function renderMessageHtml(message: Message): string {
  const { language, senderName, logoUrl, title, body, action, footer, footerLinks = [] } = message;
  const logo = logoUrl
    ? `<img src="${escapeHtml(logoUrl)}" alt="" height="44" style="vertical-align:middle;margin-right:12px;border-radius:12px">`
    : '';
  const button = action
    ? renderLink(action, `margin-top:24px;background:${COLORS.primary};color:${COLORS.surface}`)
    : '';
  const footerButtons = footerLinks.map((link) =>
    renderLink(link, `margin-top:12px;background:${COLORS.surface};color:${COLORS.primary}`),
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:32px 20px;background:${COLORS.page};color:${COLORS.text};font-family:Inter,system-ui,Arial,sans-serif">
<div role="main" style="max-width:480px;margin:0 auto">
<p style="margin:0 4px 16px;font-size:18px;font-weight:700">${logo}${escapeHtml(senderName)}</p>
<div style="padding:28px 24px;border-radius:24px;background:${COLORS.surface}">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(title)}</h1>
<p style="margin:0;font-size:16px;line-height:24px">${escapeHtml(body).replaceAll('\n', '<br>')}</p>
${button}
</div>
<p style="margin:16px 4px 0;font-size:13px;line-height:19px;color:${COLORS.neutral}">${escapeHtml(footer)}</p>
${footerButtons.join('')}
</div>
</body>
</html>`;
}
