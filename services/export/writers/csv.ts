import {removeInvalidCharacters} from '../../markup';
import {formatTimecode} from '../../timecode';
import type {ExportPlan} from '../plan';
import type {CsvDelimiter} from '../request';
import type {TimelineEvent} from '../timeline';
import {renderItems, type TextWriter} from './writer';

/** Without it, Excel reads UTF-8 as the system code page. */
const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = ['timecode', 'type', 'scene', 'take', 'clap', 'chapter', 'part', 'text'];
/** Spreadsheets evaluate a cell that starts with one of these, even when it is quoted. */
const FORMULA_PREFIX = /^[=+\-@＝＋－＠\t\r\n]/;
/** Matches most cells, and only those that need no escaping. */
const PLAIN_CELL = /^\w[ !#-\ud7ff]*$/;

function escapeCell(text = ''): string {
  return text === '' || PLAIN_CELL.test(text)
    ? text
    : removeInvalidCharacters(text).replace(FORMULA_PREFIX, "'$&").replaceAll('"', '""');
}

/** Quotes every cell, because drop-frame timecode contains a semicolon. */
function renderRow(cells: (string | number | undefined)[], delimiter: CsvDelimiter): string {
  return `"${cells.join(`"${delimiter}"`)}"\r\n`;
}

function renderEvent({entry, position}: TimelineEvent, plan: ExportPlan): string {
  return renderRow(
    [
      formatTimecode(position, plan.frameRate),
      entry.type,
      escapeCell(entry.scene),
      entry.take,
      entry.clapNumber,
      entry.chapter,
      entry.part,
      escapeCell(entry.text),
    ],
    plan.delimiter,
  );
}

export const csvWriter: TextWriter = {
  fileSuffix: '.csv',
  mimeType: 'text/csv',
  listDocuments: plan => [
    {
      renderContent: async onProgress =>
        BYTE_ORDER_MARK +
        renderRow(COLUMNS, plan.delimiter) +
        (await renderItems(plan.events, event => renderEvent(event, plan), onProgress)),
    },
  ],
};
