// Draws the app's images from mark.svg. Run it after changing that file.
import sharp from 'sharp';

const FOLDER = 'mobile/assets/images';
const NAVY = '#0a1c63';

async function draw(name, size, markSize, background) {
  const mark = await sharp(`${FOLDER}/mark.svg`, { density: 800 }).resize(markSize).toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: background ?? '#0000' } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

await draw('icon', 1024, 720, NAVY);
// Android crops its icon and its splash picture to the middle two thirds.
await draw('android-icon', 1024, 540);
await draw('mark', 288, 288);
