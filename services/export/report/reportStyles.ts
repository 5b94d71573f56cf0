import {PDF_PAGE} from '../../../platform/pdfRenderer';

// Colour comes from text and borders only, because iOS can omit backgrounds when it prints.
export const REPORT_STYLES = `
@page {
  size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-left { content: 'Clapmark'; font: 8pt sans-serif; color: #626466; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #626466; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: #000;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
.title { color: #0672AE; font-size: 11pt; font-weight: 700; }
h1 { font-size: 22pt; line-height: 1.2; margin: 2pt 0 8pt; }
h2 { color: #0672AE; font-size: 12pt; padding: 14pt 0 4pt; break-after: avoid; }
dl { display: flex; flex-wrap: wrap; }
dt, .secondary { color: #626466; }
.facts div { margin: 0 24pt 6pt 0; }
.facts dd { font-size: 10pt; font-weight: 600; }
.totals { margin-top: 4pt; padding: 8pt 0; border-top: 2pt solid #0672AE; border-bottom: 0.5pt solid #C0C0C0; }
.totals div { flex: 1; }
.totals dd { font-size: 18pt; line-height: 1.2; font-weight: 700; }
.selects div { display: inline-block; vertical-align: top; width: 25%; padding: 1pt 8pt 1pt 0; }
.selects span { color: #017A3E; font-weight: 600; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th { text-align: left; }
.row { display: flex; padding: 3.5pt 0; border-bottom: 0.5pt solid #D8D8D8; break-inside: avoid; }
th .row { color: #626466; font-size: 8pt; border-bottom: 1pt solid #000; }
.row > div { flex: none; padding-right: 6pt; }
.row > :nth-child(1) { width: 14%; }
.row > :nth-child(2) { width: 20%; }
.row > :nth-child(3) { width: 13%; }
.row > :nth-child(4) { width: 10%; }
.row > :nth-child(5) { width: 43%; padding-right: 0; }
.row p { white-space: pre-wrap; unicode-bidi: plaintext; }
code { font: 700 8.5pt/12.6pt Menlo, 'DejaVu Sans Mono', monospace; white-space: nowrap; }
.dot { display: inline-block; margin-right: 4pt; border: 3pt solid; border-radius: 3pt; }
.badge { display: inline-block; padding: 0 3pt; border: 0.75pt solid; border-radius: 3pt; font-size: 7pt; }
.blue { color: #0672AE; }
.yellow { color: #D99A00; }
.magenta { color: #7B4BC9; }
.green { color: #017A3E; }
.cyan { color: #00A3B4; }
.red { color: #C81E1E; }
`;
