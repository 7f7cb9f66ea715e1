// Renders every launcher icon and launch logo from assets/icon.svg. Needs rsvg-convert (librsvg).
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Pacewell/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_POINTS = 96;

// icon.svg is 108 units square, with a #background and a #mark.
const SQUARE_ICON = '<use href="#background"/><use href="#mark"/>';
const ROUNDED_ICON = `
  <clipPath id="corners"><rect width="108" height="108" rx="24"/></clipPath>
  <g clip-path="url(#corners)">${SQUARE_ICON}</g>`;
// An Android launcher shows only the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_FOREGROUND = `<use href="#mark" transform="translate(18 18) scale(${72 / 108})"/>`;

const iconSource = readFileSync('assets/icon.svg', 'utf8');

function renderPng(content, sizePixels, outputPath) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108">
    <defs>${iconSource}</defs>${content}
  </svg>`;
  mkdirSync(dirname(outputPath), { recursive: true });
  execFileSync('rsvg-convert', [`--width=${sizePixels}`, `--output=${outputPath}`], { input: svg });
}

Object.entries(ANDROID_SCALES).forEach(([density, scale]) => {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const logoPath = `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`;
  renderPng(ROUNDED_ICON, 48 * scale, `${mipmapDirectory}/ic_launcher.png`);
  renderPng(ADAPTIVE_FOREGROUND, 108 * scale, `${mipmapDirectory}/ic_launcher_foreground.png`);
  renderPng(ROUNDED_ICON, LAUNCH_LOGO_POINTS * scale, logoPath);
});

// Xcode derives every other icon size from this one.
renderPng(SQUARE_ICON, 1024, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
IOS_SCALES.forEach(scale => {
  const logoPath = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
  renderPng(ROUNDED_ICON, LAUNCH_LOGO_POINTS * scale, logoPath);
});
