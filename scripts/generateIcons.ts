// `npm run icons`: renders assets/icon.svg at every size that the two platforms need.
import { mkdir } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';
const CANVAS_UNITS = 108;
const VISIBLE_UNITS = 72;
const SVG_DPI = 72;

const IOS_ICON_PATH =
  'ios/Cuefolio/Images.xcassets/AppIcon.appiconset/AppIcon.png';
/** Xcode derives the smaller sizes. */
const IOS_ICON_PIXELS = 1024;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** The icon of Android 7, which has no adaptive icons. */
const LEGACY_ICON_DP = 48;

function renderCanvas(sizePixels: number, stylesheet?: string): Sharp {
  return sharp(SOURCE_PATH, {
    density: (SVG_DPI * sizePixels) / CANVAS_UNITS,
    svg: { stylesheet },
  });
}

function renderVisibleArea(sizePixels: number): Sharp {
  const canvasPixels = (sizePixels * CANVAS_UNITS) / VISIBLE_UNITS;
  const margin = (canvasPixels - sizePixels) / 2;
  return renderCanvas(canvasPixels).extract({
    left: margin,
    top: margin,
    width: sizePixels,
    height: sizePixels,
  });
}

function renderRoundIcon(sizePixels: number): Sharp {
  const circle = `<svg width="${sizePixels}" height="${sizePixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderVisibleArea(sizePixels).composite([
    { input: Buffer.from(circle), blend: 'dest-in' },
  ]);
}

async function generateIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await renderVisibleArea(IOS_ICON_PIXELS).removeAlpha().toFile(IOS_ICON_PATH);

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    const layerPixels = CANVAS_UNITS * scale;
    await mkdir(directory, { recursive: true });
    await renderRoundIcon(LEGACY_ICON_DP * scale).toFile(
      `${directory}/ic_launcher.png`,
    );
    await renderCanvas(layerPixels, '#foreground { display: none }').toFile(
      `${directory}/ic_launcher_background.png`,
    );
    await renderCanvas(layerPixels, '#background { display: none }').toFile(
      `${directory}/ic_launcher_foreground.png`,
    );
  }
}

generateIcons();
