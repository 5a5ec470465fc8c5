import { fileURLToPath } from 'node:url';

import { qrcode } from 'bwip-js/node';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

import { COLORS } from '../../lib/colors.ts';
import { convertToPrintableText } from '../../pdf/fonts.ts';

const CODE_SIZE = 600;
/** Also the code's quiet zone, which must be at least four modules wide. */
const MARGIN = 100;
const IMAGE_WIDTH = CODE_SIZE + 2 * MARGIN;
/** Without the comma, Pango reads `SemiBold` as a weight, finds no family `Inter` and uses a system font. */
const FONT_FAMILY = 'Inter SemiBold,';
const FONT_PATH = fileURLToPath(new URL('../../../data/fonts/Inter-SemiBold.ttf', import.meta.url));

/** Returns a span of Pango markup. */
function buildSpan(text: string, color: string, fontSize: number): string {
  return `<span foreground="${color}" size="${fontSize}pt">${escapeHtml(convertToPrintableText(text))}</span>`;
}

/** Renders a PNG of the QR code above its caption. */
export async function renderCodeImage(qrToken: string, title: string, details: string[]): Promise<Buffer> {
  const code = await sharp(await qrcode({ bcid: 'qrcode', text: qrToken }))
    .resize(CODE_SIZE, CODE_SIZE, { kernel: 'nearest' })
    .toBuffer();
  const text = [buildSpan(title, COLORS.text, 48), buildSpan(details.join('\n'), COLORS.neutral, 30)].join('\n');
  const caption = await sharp({
    text: {
      text,
      font: FONT_FAMILY,
      fontfile: FONT_PATH,
      width: CODE_SIZE,
      align: 'centre',
      wrap: 'word-char',
      spacing: 10,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  const height = IMAGE_WIDTH + caption.info.height + MARGIN;
  return sharp({ create: { width: IMAGE_WIDTH, height, channels: 3, background: COLORS.surface } })
    .composite([
      { input: code, left: MARGIN, top: MARGIN },
      { input: caption.data, left: Math.round((IMAGE_WIDTH - caption.info.width) / 2), top: IMAGE_WIDTH },
    ])
    .png()
    .toBuffer();
}
