// Draws the app's icon, a parcel with a tick, and writes it in each platform's format.
import fs from 'node:fs';
import path from 'node:path';
import {chromium as browserType} from '@playwright/test';
import {chromium} from './lib/programs.js';
import {appFolder} from './lib/project.js';

const BACKGROUND = '#6C67FA';

/** On Android's 108-unit canvas, within the central circle of 66 that every launcher shows. */
const shapes = [
  {d: 'M54,28L77,40.5L54,53L31,40.5Z', fill: '#FFFFFF'},
  {d: 'M30,42.5L53,55L53,81L30,68Z', fill: '#DAD9FE'},
  {d: 'M78,42.5L55,55L55,81L78,68Z', fill: '#3ECF8E'},
  {d: 'M39.5,35.9L45.5,32.6L68.5,45.1L62.5,48.4Z', fill: '#A7A4FC'},
  {d: 'M60.5,64L65,67.5L72.5,54.5', stroke: '#FFFFFF'},
];
const STROKE_WIDTH = 3.6;

const androidVector = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${shapes
  .map(({d, fill, stroke}) => {
    const paint = fill
      ? `android:fillColor="${fill}"`
      : `android:strokeColor="${stroke}" android:strokeWidth="${STROKE_WIDTH}" android:strokeLineCap="round" android:strokeLineJoin="round"`;
    return `  <path android:pathData="${d}" ${paint}/>`;
  })
  .join('\n')}
</vector>
`;

const svg =
  cornerRadius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="16 16 76 76" stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
  <rect x="16" y="16" width="76" height="76" rx="${cornerRadius}" fill="${BACKGROUND}"/>
${shapes.map(({d, fill = 'none', stroke = 'none'}) => `  <path d="${d}" fill="${fill}" stroke="${stroke}"/>`).join('\n')}
</svg>
`;

function write(file, content) {
  const target = path.join(appFolder, file);
  fs.mkdirSync(path.dirname(target), {recursive: true});
  fs.writeFileSync(target, content);
}

write(
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml',
  androidVector,
);
write('web/public/icon.svg', svg(17));

// Square and opaque: iOS and launchers cut their own corners.
const browser = await browserType.launch({executablePath: chromium.find()});
const page = await browser.newPage();
await page.setContent(`<body style="margin: 0">${svg(0)}</body>`);
for (const [file, size] of [
  ['web/public/icon-192.png', 192],
  ['web/public/icon-512.png', 512],
  ['ios/ErpOrders/Images.xcassets/AppIcon.appiconset/icon.png', 1024],
]) {
  await page.setViewportSize({width: size, height: size});
  write(file, await page.screenshot());
}
await browser.close();
