const COLORS = {
  page: '#FBF8F2',
  card: '#FFFFFF',
  text: '#16130F',
  secondaryText: '#655E54',
  outline: '#D3D2D1',
  accent: '#FF7A1A',
};
const SANS_FONTS = `-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const SERIF_FONTS = `Georgia,'Times New Roman',serif`;

// Mail clients drop style sheets, so the sign-in mail and its page use inline styles and tables.
// No function here escapes its arguments: pass only constants, configuration and validated tokens.

export function renderParagraph(html: string): string {
  return `<p style="margin:0 0 24px;font:17px/24px ${SANS_FONTS};color:${COLORS.text}">${html}</p>`;
}

export function renderNote(html: string): string {
  return `<p style="margin:24px 0 0;font:13px/18px ${SANS_FONTS};color:${COLORS.secondaryText};overflow-wrap:anywhere">${html}</p>`;
}

export function renderButton(label: string, url: string): string {
  return `<a href="${url}" style="display:block;padding:15px 20px;background:${COLORS.accent};border:2px solid ${COLORS.text};border-radius:4px;box-shadow:3px 3px 0 ${COLORS.text};color:${COLORS.text};font:600 17px/22px ${SANS_FONTS};text-align:center;text-decoration:none">${label}</a>`;
}

export function renderDocument(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>${title}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.page}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px">
<tr><td style="padding-bottom:16px;font:24px/28px ${SERIF_FONTS};color:${COLORS.text}">
<span style="display:inline-block;margin-right:6px;padding:3px;border:3px solid ${COLORS.text};background:${COLORS.card};vertical-align:-3px"><span style="display:block;width:10px;height:10px;background:${COLORS.accent}"></span></span>
Vernimap
</td></tr>
<tr><td style="padding:32px 24px;background:${COLORS.card};border:1px solid ${COLORS.outline};border-radius:6px">
<h1 style="margin:0 0 12px;font:28px/34px ${SERIF_FONTS};color:${COLORS.text}">${title}</h1>
${bodyHtml}
</td></tr>
</table>
</body>
</html>`;
}
