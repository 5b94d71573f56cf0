import {type ReactNode, useEffect, useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type ExportRequest, type ExportSummary, summarizeExport} from '../../services/export';
import {formatTimecode, getFrameRate} from '../../services/timecode';
import {CORNER_RADIUS, createThemedStyles, TIMECODE_FONT_FAMILY} from '../../stylesheets';
import {AppText, Hint} from '../generic/AppText';
import {Notice} from '../generic/Notice';

type DescribedRequest = ExportRequest & ExportSummary;

/** Tells the editor where the timeline starts, or where the flash belongs on it. */
function TimelineSentence({
  format,
  project,
  alignment,
  timelineStarts,
}: DescribedRequest): ReactNode {
  const components = {code: <AppText variant="detail" style={useStyles().timecode} />};
  if (alignment) {
    const timecode = formatTimecode(alignment.flashFrameIndex, getFrameRate(project));
    return <Trans i18nKey="export.summary.flash" values={{timecode}} components={components} />;
  }
  // An XML file brings its own timeline; the other formats are imported into an existing one.
  const hasOwnTimeline = format === 'premiereXml' || format === 'fcpxml';
  return (
    <Trans
      i18nKey={hasOwnTimeline ? 'export.summary.start' : 'export.summary.requiredStart'}
      count={timelineStarts.length}
      values={{timecode: timelineStarts[0]}}
      components={components}
    />
  );
}

/** Keeps the previous summary on screen while the next one is computed. */
export function SummaryPanel({request}: {request: ExportRequest}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [described, setDescribed] = useState<DescribedRequest | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void summarizeExport(request).then(
      summary => isCurrent && setDescribed({...request, ...summary}),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  if (!described) {
    return null;
  }
  const {format, entryCount, omittedCount, timelineStarts, chapterWarning} = described;
  return (
    <>
      <View role="status" style={styles.panel}>
        <Hint>
          {t('export.summary.entryCount', {count: entryCount})}{' '}
          {timelineStarts.length > 0 && (
            <>
              <TimelineSentence {...described} />{' '}
            </>
          )}
          {t(`export.summary.steps.${format}`)}
        </Hint>
      </View>
      {chapterWarning && <Notice tone="warning" message={t(`export.summary.${chapterWarning}`)} />}
      {omittedCount > 0 && (
        <Notice tone="warning" message={t('export.summary.omitted', {count: omittedCount})} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  timecode: {fontFamily: TIMECODE_FONT_FAMILY},
}));
