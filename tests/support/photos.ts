import sharp from 'sharp';

export const makePhoto = ({ width = 640, height = 480, colour = '#64748b' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
