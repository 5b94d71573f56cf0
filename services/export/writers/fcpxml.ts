import type {FrameRate} from '../../../models';
import {escapeMarkup} from '../../markup';
import {getRateProperties} from '../../timecode';
import type {Marker} from '../markers';
import type {ExportPlan} from '../plan';
import type {Timeline, TimelineEvent} from '../timeline';
import {createTimelineName, listMarkerDocuments, type TextWriter} from './writer';

/** Returns rational seconds that are a whole multiple of the frame duration. */
function formatTime(frameCount: number, frameRate: FrameRate): string {
  const {numerator, denominator} = getRateProperties(frameRate);
  return `${frameCount * denominator}/${numerator}s`;
}

/** Final Cut Pro is reported to reject a whole file for a slash in an event or project name. */
function escapeName(name: string): string {
  return escapeMarkup(name.replace(/[/\\]/g, '-'));
}

function renderMarker(marker: Marker, group: TimelineEvent[], frameRate: FrameRate): string {
  const attributes =
    `start="${formatTime(marker.position, frameRate)}" duration="${formatTime(1, frameRate)}" ` +
    `value="${escapeMarkup(marker.name)}" note="${escapeMarkup(marker.comment)}"`;
  // Final Cut Pro has no colour attribute, but it draws a completed to-do marker in green.
  const element = group.some(({entry}) => entry.type === 'nextChapter')
    ? `<chapter-marker ${attributes}/>`
    : `<marker ${attributes}${marker.color === 'green' ? ' completed="1"' : ''}/>`;
  return `\n              ${element}`;
}

function renderLibrary(plan: ExportPlan, timeline: Timeline, markerText: string): string {
  const {frameRate} = plan;
  const start = formatTime(timeline.startPosition, frameRate);
  const duration = formatTime(timeline.endPosition - timeline.startPosition, frameRate);
  const timecodeFormat = getRateProperties(frameRate).isDropFrame ? 'DF' : 'NDF';
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE fcpxml>
<fcpxml version="1.9">
  <resources>
    <format id="r1" frameDuration="${formatTime(1, frameRate)}" width="1920" height="1080"/>
  </resources>
  <library>
    <event name="${escapeName(plan.project.name)}">
      <project name="${escapeName(createTimelineName(plan, timeline))}">
        <sequence format="r1" duration="${duration}" tcStart="${start}" tcFormat="${timecodeFormat}">
          <spine>
            <gap name="Gap" offset="${start}" start="${start}" duration="${duration}">${markerText}
            </gap>
          </spine>
        </sequence>
      </project>
    </event>
  </library>
</fcpxml>
`;
}

export const fcpxmlWriter: TextWriter = {
  fileSuffix: '.fcpxml',
  mimeType: 'application/xml',
  listDocuments: plan =>
    listMarkerDocuments(
      plan,
      (marker, _timeline, group) => renderMarker(marker, group, plan.frameRate),
      (markerText, timeline) => renderLibrary(plan, timeline, markerText),
    ),
};
