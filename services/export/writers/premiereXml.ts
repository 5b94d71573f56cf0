import {escapeMarkup} from '../../markup';
import {formatTimecode, getRateProperties} from '../../timecode';
import type {Marker, MarkerColor} from '../markers';
import type {ExportPlan} from '../plan';
import type {Timeline} from '../timeline';
import {createTimelineName, listMarkerDocuments, type TextWriter} from './writer';

/** Green is Premiere's default and has no value. */
const PREMIERE_COLORS: Record<Exclude<MarkerColor, 'green'>, number> = {
  blue: 4294741314,
  yellow: 4281049552,
  magenta: 4289825711,
  cyan: 4292277273,
  red: 4281740498,
};

function renderMarker({position, name, comment, color}: Marker, timeline: Timeline): string {
  const colorElement =
    color === 'green' ? '' : `\n      <pproColor>${PREMIERE_COLORS[color]}</pproColor>`;
  return `
    <marker>
      <comment>${escapeMarkup(comment)}</comment>
      <name>${escapeMarkup(name)}</name>
      <in>${position - timeline.startPosition}</in>
      <out>-1</out>${colorElement}
    </marker>`;
}

function renderSequence(plan: ExportPlan, timeline: Timeline, markerText: string): string {
  const {startPosition, endPosition} = timeline;
  const {nominalRate, denominator, isDropFrame} = getRateProperties(plan.frameRate);
  const ntsc = denominator === 1001 ? 'TRUE' : 'FALSE';
  const rate = `<rate><timebase>${nominalRate}</timebase><ntsc>${ntsc}</ntsc></rate>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE xmeml>
<xmeml version="4">
  <sequence id="sequence-1">
    <duration>${endPosition - startPosition}</duration>
    ${rate}
    <name>${escapeMarkup(createTimelineName(plan, timeline))}</name>
    <media>
      <video>
        <format>
          <samplecharacteristics>
            ${rate}
            <width>1920</width>
            <height>1080</height>
            <anamorphic>FALSE</anamorphic>
            <pixelaspectratio>square</pixelaspectratio>
            <fielddominance>none</fielddominance>
          </samplecharacteristics>
        </format>
        <track/>
      </video>
    </media>
    <timecode>
      ${rate}
      <string>${formatTimecode(startPosition, plan.frameRate)}</string>
      <frame>${startPosition}</frame>
      <displayformat>${isDropFrame ? 'DF' : 'NDF'}</displayformat>
    </timecode>${markerText}
  </sequence>
</xmeml>
`;
}

export const premiereXmlWriter: TextWriter = {
  fileSuffix: '_Premiere.xml',
  mimeType: 'application/xml',
  listDocuments: plan =>
    listMarkerDocuments(plan, renderMarker, (markerText, timeline) =>
      renderSequence(plan, timeline, markerText),
    ),
};
