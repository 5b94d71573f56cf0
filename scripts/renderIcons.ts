import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import {PNG} from 'pngjs';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const BRAND_COLOR = '#0672AE';
const PNG_COLOR_TYPE_RGB = 2;
const IOS_DIRECTORY = 'ios/Clapmark/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';

/** Sizes are in pixels. An image without `backgroundColor` is transparent. */
interface IconImage {
  outputPath: string;
  size: number;
  logoSize: number;
  backgroundColor?: string;
}

const ICON_IMAGES: IconImage[] = [
  {
    outputPath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoSize: 680,
    backgroundColor: BRAND_COLOR,
  },
  {outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@2x.png`, size: 240, logoSize: 240},
  {outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@3x.png`, size: 360, logoSize: 360},
  // Android masks these two with a circle: 66 of 108 dp, and 192 of 288 dp.
  {
    outputPath: `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    size: 432,
    logoSize: 192,
  },
  {outputPath: `${ANDROID_DIRECTORY}/drawable-xxxhdpi/launch_logo.png`, size: 1152, logoSize: 480},
];

async function renderIcon(logoSvg: string, icon: IconImage): Promise<Buffer> {
  const {size, logoSize, backgroundColor} = icon;
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (backgroundColor !== undefined) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, size, size);
  }
  const sizedSvg = logoSvg.replace('<svg', `<svg width="${logoSize}" height="${logoSize}"`);
  const margin = (size - logoSize) / 2;
  context.drawImage(await loadImage(Buffer.from(sizedSvg)), margin, margin);
  const png = await canvas.encode('png');
  // The App Store rejects an icon that has an alpha channel, which the canvas always writes.
  return backgroundColor === undefined
    ? png
    : PNG.sync.write(PNG.sync.read(png), {colorType: PNG_COLOR_TYPE_RGB});
}

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ROOT_DIRECTORY, 'assets/logo.svg'), 'utf8');
  for (const icon of ICON_IMAGES) {
    const outputPath = path.join(ROOT_DIRECTORY, icon.outputPath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    await writeFile(outputPath, await renderIcon(logoSvg, icon));
    console.log(icon.outputPath);
  }
}

void renderIcons();
