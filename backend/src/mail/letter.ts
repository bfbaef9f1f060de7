import escapeHtml from "escape-html";

export interface LetterItem {
  title: string;
  lines: string[];
  url?: string;
}

/** A mail's content as plain data. Only this file turns it into markup, escaping every part. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  code?: string;
  items?: LetterItem[];
  action?: { label: string; url: string };
  footnote?: string;
}

export function letterText({ paragraphs, code, items = [], action, footnote }: Letter): string {
  const blocks = [
    ...paragraphs,
    code,
    ...items.map(({ title, lines, url }) => [title, ...lines, url].filter(Boolean).join("\n")),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

const BLUE = "#2563EB";
const QUIET = "color:#4B5563;font-size:14px";
const WELL = "background:#F3F4F6;border-radius:10px;padding:12px 16px;margin:0 0 12px";

const html = (text: string): string => escapeHtml(text).replace(/\r?\n/g, "<br>");

function itemHtml({ title, lines, url }: LetterItem): string {
  const heading = url
    ? `<a href="${html(url)}" style="color:#1D4ED8">${html(title)}</a>`
    : html(title);
  return `<div style="${WELL}"><strong>${heading}</strong><div style="${QUIET}">${html(lines.join("\n"))}</div></div>`;
}

export function letterHtml({ subject, paragraphs, code, items, action, footnote }: Letter): string {
  const blocks = [
    `<h1 style="font-size:20px;margin:0 0 16px">${html(subject)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${html(paragraph)}</p>`),
    code &&
      `<p style="${WELL};font-size:30px;font-weight:700;letter-spacing:6px;text-align:center">${html(code)}</p>`,
    ...(items ?? []).map(itemHtml),
    action &&
      `<p style="margin:24px 0"><a href="${html(action.url)}" style="background:${BLUE};color:#FFFFFF;border-radius:8px;padding:14px 24px;font-weight:600;text-decoration:none;display:inline-block">${html(action.label)}</a></p>`,
    footnote && `<p style="${QUIET};margin:16px 0 0">${html(footnote)}</p>`,
  ];
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${html(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#F9FAFB;color:#111827;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:560px;margin:0 auto;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:18px;overflow:hidden">
<div style="background:${BLUE};color:#FFFFFF;font-size:20px;font-weight:700;padding:16px 24px">Lotbay</div>
<div style="padding:24px;overflow-wrap:anywhere">${blocks.filter(Boolean).join("\n")}</div>
</div></body></html>`;
}
