// Draws the app's icons into apps/mobile/assets: `npx tsx dev/brand/draw-icons.ts`.
import sharp from 'sharp';

/** A valet's key tag with a k cut out of it, centred on a 1024 square. */
const tag = (scale: number) => `
  <mask id="tag">
    <g transform="translate(512 512) scale(${scale}) rotate(12) translate(-512 -520)">
      <path d="M442 200h140l110 130v470a40 40 0 0 1-40 40H372a40 40 0 0 1-40-40V330z"
        fill="#fff" stroke="#fff" stroke-width="72" stroke-linejoin="round"/>
      <circle cx="512" cy="282" r="44"/>
      <path d="M432 436v312M596 536 440 650M504 616l102 132"
        fill="none" stroke="#000" stroke-width="76" stroke-linecap="round"/>
    </g>
  </mask>
  <rect width="1024" height="1024" fill="#fff" mask="url(#tag)"/>`;

const ground = (radius: number) => `
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1E40AF"/>
  </linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#blue)"/>`;

const icons = {
  icon: { side: 1024, drawing: ground(0) + tag(1) },
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon': { side: 1024, drawing: tag(0.66) },
  splash: { side: 512, drawing: ground(230) + tag(1) },
  favicon: { side: 96, drawing: ground(230) + tag(1.15) },
};

for (const [name, { side, drawing }] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).resize(side).toFile(`apps/mobile/assets/${name}.png`);
}
