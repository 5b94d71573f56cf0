import type {ProgressListener} from '../../platform/archives';
import type {FileSystem} from '../../platform/fileSystem';
import {createFileStem, scaleProgress} from '../sharing';
import {formatTimecode, wrapFrames} from '../timecode';
import {rewriteWavHeader} from '../voice';
import {formatSceneAndTake} from './entryText';
import {createBaseName, formatOrdinal} from './fileNames';
import type {ExportPlan} from './plan';
import {type ReportDependencies, writeReportPdf} from './report/reportPdf';
import type {TextExportFormat} from './request';
import {renderTextFiles, writeTextFiles} from './textFiles';

const PACKAGE_FORMATS: TextExportFormat[] = ['csv', 'premiereXml', 'davinciEdl', 'locatorEdl'];
const VOICE_DIRECTORY = 'Voice';

/** Copies by path, so that no audio enters JavaScript. Resolves to the number of missing files. */
async function writeVoiceFiles(
  fileSystem: FileSystem,
  {project, events, frameRate, labels}: ExportPlan,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<number> {
  const voiceEvents = events.filter(({entry}) => entry.audioPath);
  let missingCount = 0;
  for (const [index, {entry, position}] of voiceEvents.entries()) {
    onProgress(index / voiceEvents.length);
    const sourcePath = `${fileSystem.dataDirectory}/${entry.audioPath}`;
    if (!(await fileSystem.getFileSize(sourcePath))) {
      missingCount++;
      continue;
    }
    const timecode = formatTimecode(position, frameRate).replace(/\D/g, '-');
    const stem = createFileStem(`${timecode} ${formatSceneAndTake(entry, labels)}`);
    const path = `${outputDirectory}/${formatOrdinal(index, voiceEvents.length)}_${stem}.wav`;
    await fileSystem.makeDirectory(outputDirectory);
    await fileSystem.copyFile(sourcePath, path);
    // A clap alignment moves the audio by as much as its marker.
    const startPosition = (entry.preRollTcFrames ?? entry.tcFrames) + position - entry.tcFrames;
    await rewriteWavHeader(fileSystem, path, {
      project,
      entry: {...entry, preRollTcFrames: wrapFrames(startPosition, frameRate)},
    });
  }
  return missingCount;
}

export async function writeEditorPackage(
  dependencies: ReportDependencies,
  plan: ExportPlan,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<{missingAudioCount: number}> {
  const {fileSystem} = dependencies;
  const stepCount = PACKAGE_FORMATS.length + 2;
  let stepIndex = 0;

  function startStep(): ProgressListener {
    stepIndex++;
    return scaleProgress(onProgress, (stepIndex - 1) / stepCount, stepIndex / stepCount);
  }

  const reportPath = `${outputDirectory}/${createBaseName(plan)}.pdf`;
  await writeReportPdf(dependencies, plan, reportPath, startStep());
  for (const format of PACKAGE_FORMATS) {
    const files = await renderTextFiles(plan, format, startStep());
    await writeTextFiles(fileSystem, files, outputDirectory);
  }
  const voiceDirectory = `${outputDirectory}/${VOICE_DIRECTORY}`;
  return {missingAudioCount: await writeVoiceFiles(fileSystem, plan, voiceDirectory, startStep())};
}
