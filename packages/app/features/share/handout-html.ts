import escapeHtml from "escape-html";
import type { Handout, HandoutColours, HandoutLine, HandoutSection } from "./handout";

/** Markup that is already safe. Anything else that goes into `html` is escaped. */
type Markup = { markup: string };
type Part = Markup | Markup[] | string | undefined;

const write = (part: Part = ""): string =>
  typeof part === "string"
    ? escapeHtml(part)
    : [part]
        .flat()
        .map(({ markup }) => markup)
        .join("");

const html = (template: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: template.map((literal, place) => literal + write(parts[place])).join(""),
});

const styles = (colours: HandoutColours): Markup => html`
  @page { margin: 16mm }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 11pt/1.45 -apple-system, Roboto, sans-serif; color: ${colours.text}; overflow-wrap: anywhere;
    font-variant-ligatures: none }
  header { display: flex; gap: 16pt; align-items: flex-start }
  img { width: 92pt; height: 92pt; border-radius: 6pt; flex: none }
  h1 { font-size: 22pt; line-height: 1.15; margin-bottom: 4pt }
  h2 { font-size: 13pt; color: ${colours.accent}; margin: 16pt 0 5pt; padding-bottom: 3pt;
    border-bottom: 1px solid ${colours.rule}; break-after: avoid }
  h3 { font-size: 11pt; padding-top: 5pt; break-after: avoid }
  ul { list-style: none; padding: 0 }
  ul.short { columns: 2; column-gap: 20pt }
  li { padding: 2pt 0; break-inside: avoid }
  li p { display: flex }
  li b { color: ${colours.accent}; flex: none; min-width: 20pt }
  footer, .summary { color: ${colours.muted} }
  footer { margin-top: 16pt; font-size: 9pt }
  .facts { margin-top: 7pt; font-weight: 600 }
  .mark { display: inline-block; margin-left: 8pt; padding: 2pt 7pt; border-radius: 5pt; font-size: 10pt;
    color: ${colours.markText}; background: ${colours.markGround} }
`;

const line = ({ group, number, text }: HandoutLine): Markup => html`
  <li>
    ${group && html`<h3>${group}</h3>`}
    <p>${number && html`<b>${number}</b>`}<span>${text}</span></p>
  </li>`;

const section = ({ heading, lines }: HandoutSection): Markup => html`
  <h2>${heading}</h2>
  <ul class="${lines[0]?.number ? "" : "short"}">${lines.map(line)}</ul>`;

/** The page that becomes the PDF. It runs nothing and fetches nothing. */
export const handoutHtml = (handout: Handout): string =>
  html`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${handout.title}</title>
    <style>${styles(handout.colours)}</style>
  </head>
  <body>
    <header>
      ${handout.icon && html`<img alt="" src="${handout.icon}">`}
      <div>
        <h1>${handout.title}</h1>
        <p class="summary">${handout.summary}</p>
        <p class="facts">${handout.servings} <span class="mark">${handout.mark}</span></p>
      </div>
    </header>
    ${handout.sections.map(section)}
    ${handout.source && html`<footer>${handout.source}</footer>`}
  </body>
</html>`.markup;
