import { DISCLAIMER } from '../constants/messages';
import { SUMMARY_TEXT } from '../constants/summaryText';
import { PALETTES } from '../constants/tokens';
import { escapeHtml } from '../utils/html';

const { accent, foreground, foregroundMuted, outline, teal } = PALETTES.light;

// Borders and text only: a printer may omit background colours.
const STYLE_SHEET = `
@page { margin: 16mm; }
body { margin: 0 2pt; color: ${foreground}; font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd { margin: 0; }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${accent}; }
h1 { font-size: 20pt; }
h2 { margin: 14pt 0 6pt; color: ${accent}; font-size: 13pt; break-after: avoid; }
h3 { font-size: 11.5pt; }
article { margin-bottom: 6pt; padding: 8pt 12pt; border: 1pt solid ${outline}; border-radius: 8pt; }
article, tr, footer { break-inside: avoid; }
dl { display: flex; margin-top: 4pt; }
dt { flex: 0 0 90pt; }
dt, thead, footer, .muted, .note { color: ${foregroundMuted}; }
.count { margin-right: 14pt; white-space: nowrap; }
.count strong { color: ${teal}; }
.note, footer { margin-top: 6pt; font-size: 8.5pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3pt 0; border-bottom: 1pt solid ${outline}; font-weight: normal; text-align: right; }
th:first-child { text-align: left; }
footer { margin-top: 14pt; }`;

function renderEach(items, renderItem) {
  return items.map(renderItem).join('');
}

function renderDoseCounts(doseCounts) {
  const counts = renderEach(
    doseCounts,
    ({ label, count }) =>
      `<span class="count">${label} <strong>${count}</strong></span>`,
  );
  return counts && `<dl><dt>Doses</dt><dd>${counts}</dd></dl>`;
}

function renderDetail({ label, lines }) {
  return `<dl><dt>${label}</dt><dd>${lines.map(escapeHtml).join('<br>')}</dd></dl>`;
}

function renderMedication({ medication, scheduleText, doseCounts, details }) {
  return `<article>
<h3>${escapeHtml(medication.name)}</h3>
<p class="muted">${escapeHtml(scheduleText)}</p>
${renderDoseCounts(doseCounts)}${renderEach(details, renderDetail)}
</article>`;
}

function renderWeekRow({ label, values }) {
  const cells = renderEach(
    values,
    value => `<td>${value ?? SUMMARY_TEXT.missingValue}</td>`,
  );
  return `<tr><th scope="row">${label}</th>${cells}</tr>`;
}

function renderWeekTable(weeks) {
  const headings = renderEach(
    ['Week', ...SUMMARY_TEXT.weekColumns],
    label => `<th scope="col">${label}</th>`,
  );
  const rows = renderEach(weeks, renderWeekRow);
  return (
    rows &&
    `<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`
  );
}

/** Returns '' when `contentHtml` is empty. */
function renderSection(title, contentHtml, note) {
  return (
    contentHtml && `<h2>${title}</h2>${contentHtml}<p class="note">${note}</p>`
  );
}

/** Returns a self-contained page for a `selectAppointmentSummary` result. User text is escaped. */
export function renderSummaryHtml({ periodText, medicationSummaries, weeks }) {
  const { title, medicationsTitle, medicationsNote, weeksTitle, weeksNote } =
    SUMMARY_TEXT;
  const medicationsHtml = renderEach(medicationSummaries, renderMedication);
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
<body>
<header><h1>${title}</h1><p class="muted">${periodText}</p></header>
${renderSection(medicationsTitle, medicationsHtml, medicationsNote)}
${renderSection(weeksTitle, renderWeekTable(weeks), weeksNote)}
<footer>${DISCLAIMER}</footer>
</body>
</html>`;
}
