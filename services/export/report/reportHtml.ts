import type {ProgressListener} from '../../../platform/archives';
import {forEachInTimeSlices} from '../../concurrency';
import {countTotals, formatShootDate} from '../../log';
import {escapeMarkup} from '../../markup';
import {formatFrameRate, formatTimecode} from '../../timecode';
import {formatEntryAttributes, formatEntryType, formatLabelled, formatSeconds} from '../entryText';
import {getBoundaryDates} from '../fileNames';
import {getEventColor} from '../markers';
import type {ExportPlan} from '../plan';
import type {TimelineEvent} from '../timeline';
import {renderItems} from '../writers/writer';
import {REPORT_STYLES} from './reportStyles';

const DAY_END = '</td></tr></tbody></table>';

/** Omits a pair whose value is empty. */
function renderDefinitions(className: string, pairs: [string, string | number][]): string {
  const items = pairs
    .filter(([, value]) => value !== '')
    .map(
      ([term, value]) =>
        `<div><dt>${escapeMarkup(term)}</dt><dd>${escapeMarkup(String(value))}</dd></div>`,
    );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

function renderHeader(plan: ExportPlan): string {
  const {events, alignedClap, labels} = plan;
  const {report} = labels;
  const entries = events.map(({entry}) => entry);
  const totals = countTotals(entries);
  const dates = getBoundaryDates(events).map(date => formatShootDate(date, plan.languageTag));
  return (
    `<p class="title">${escapeMarkup(report.title)}</p>` +
    `<h1><bdi>${escapeMarkup(plan.project.name)}</bdi></h1>` +
    renderDefinitions('facts', [
      [report.dates, dates.join(' – ')],
      [report.frameRate, formatFrameRate(plan.frameRate)],
      [report.reelName, plan.reelName],
      [report.alignedClap, alignedClap ? formatEntryType(alignedClap.entry, labels) : ''],
    ]) +
    renderDefinitions('totals', [
      [report.entryCount, totals.entryCount],
      [report.clapCount, totals.clapCount],
      [report.goodTakeCount, totals.goodTakeCount],
      [report.noteCount, entries.filter(({type}) => type === 'note' || type === 'voice').length],
    ])
  );
}

/** Lists the good takes of each scene, which is what an editor looks for first. */
async function renderGoodTakes({events, labels}: ExportPlan): Promise<string> {
  const takesByScene = new Map<string | undefined, Set<number>>();
  await forEachInTimeSlices(events, ({entry: {scene, take}, isGood}) => {
    if (isGood && take !== undefined) {
      takesByScene.set(scene, (takesByScene.get(scene) ?? new Set<number>()).add(take));
    }
  });
  const items = await renderItems([...takesByScene], ([scene, takes]) => {
    const sceneText = escapeMarkup(formatLabelled(labels.scene, scene));
    const takeText = escapeMarkup(formatLabelled(labels.take, [...takes].join(', ')));
    return `<div><bdi>${sceneText}</bdi> <span>${takeText}</span></div>`;
  });
  return (
    items &&
    `<h2>${escapeMarkup(labels.report.goodTakeCount)}</h2><div class="selects">${items}</div>`
  );
}

function renderRow(cells: string[]): string {
  return `<div class="row"><div>${cells.join('</div><div>')}</div></div>\n`;
}

/**
 * A day is a one-cell table whose rows are blocks: Chromium repeats a `thead` on every page, and
 * WebKit honours `break-inside` on a block but not on a `tr`. WebKit repeats no header, so each
 * cell also names its value, as in `Take 3`.
 */
function renderDayStart(date: string, plan: ExportPlan): string {
  const {report, scene, take} = plan.labels;
  const heading = `<h2>${escapeMarkup(formatShootDate(date, plan.languageTag))}</h2>`;
  const columns = renderRow(
    [report.timecode, report.type, scene, take, report.text].map(escapeMarkup),
  );
  return `<table><thead><tr><th>${heading}${columns}</th></tr></thead><tbody><tr><td>`;
}

function renderEvent(event: TimelineEvent, {frameRate, labels}: ExportPlan): string {
  const {entry, position, isGood} = event;
  const badge =
    isGood && entry.type === 'clap'
      ? ` <b class="badge green">${escapeMarkup(labels.report.good)}</b>`
      : '';
  const attributes = entry.durationSec
    ? formatSeconds(Math.round(entry.durationSec))
    : formatEntryAttributes(entry, labels);
  return renderRow([
    `<code>${formatTimecode(position, frameRate)}</code>`,
    `<i class="dot ${getEventColor(event)}"></i>${escapeMarkup(formatEntryType(entry, labels))}${badge}`,
    escapeMarkup(formatLabelled(labels.scene, entry.scene)),
    escapeMarkup(formatLabelled(labels.take, entry.take)),
    (entry.text ? `<p dir="auto">${escapeMarkup(entry.text)}</p>` : '') +
      (attributes && `<p class="secondary">${escapeMarkup(attributes)}</p>`),
  ]);
}

/** The phone's web view runs scripts, so all text is escaped and the policy forbids every source. */
export async function renderReportHtml(
  plan: ExportPlan,
  onProgress?: ProgressListener,
): Promise<string> {
  const {events} = plan;
  const header = renderHeader(plan);
  const goodTakes = await renderGoodTakes(plan);
  const days = await renderItems(
    events,
    (event, index) =>
      (event.date === events[index - 1]?.date ? '' : renderDayStart(event.date, plan)) +
      renderEvent(event, plan) +
      (event.date === events[index + 1]?.date ? '' : DAY_END),
    onProgress,
  );
  return `<!DOCTYPE html>
<html lang="${escapeMarkup(plan.languageTag)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeMarkup(plan.project.name)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>${header}${goodTakes}${days}</body>
</html>
`;
}
