import sharp from 'sharp';

function renderSvg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A row of loops whose heights follow the letters of `name`. */
export function renderSignature(name: string): Promise<Buffer> {
  const loops = Array.from(name.slice(0, 9), (letter, index) => {
    const height = index === 0 ? 95 : 22 + ((letter.charCodeAt(0) * 17) % 50);
    return `c34 ${-height} -14 ${-height} 12 0q6 12 14 0`;
  });
  return renderSvg(320, 140, `<path d="M36 96${loops.join('')}" fill="none" stroke="#172F57" stroke-width="3"/>`);
}

export function renderPortrait(skinColor: string, hairColor: string, backgroundColor: string): Promise<Buffer> {
  return renderSvg(
    240,
    240,
    `<rect width="240" height="240" fill="${backgroundColor}"/><ellipse cx="120" cy="250" rx="84" ry="66" fill="#1F5FD6"/>
     <circle cx="120" cy="106" r="72" fill="${hairColor}"/><ellipse cx="120" cy="128" rx="64" ry="62" fill="${skinColor}"/>
     <g fill="#2B1D16"><circle cx="96" cy="124" r="7"/><circle cx="144" cy="124" r="7"/><path d="M100 152q20 26 40 0z"/></g>`,
  );
}

export function renderBlocksPicture(): Promise<Buffer> {
  return renderSvg(
    480,
    360,
    `<rect width="480" height="360" fill="#FFF0CF"/><rect y="270" width="480" height="90" fill="#E3C49B"/>
     <rect x="110" y="200" width="90" height="90" rx="12" fill="#1F5FD6"/><rect x="210" y="200" width="90" height="90" rx="12" fill="#C22B43"/>
     <rect x="160" y="108" width="90" height="90" rx="12" fill="#0E7A4E"/><path d="M155 106h100l-50-66z" fill="#6743C9"/>
     <circle cx="380" cy="256" r="44" fill="#FFC64A"/>`,
  );
}

export function renderSlidePicture(): Promise<Buffer> {
  return renderSvg(
    480,
    360,
    `<rect width="480" height="360" fill="#DCEBFC"/><circle cx="400" cy="70" r="38" fill="#FFC64A"/>
     <rect y="270" width="480" height="90" fill="#8CCB9B"/><g fill="none" stroke-linecap="round">
     <path d="M90 300V110M150 300V110M90 160h60M90 205h60M90 250h60" stroke="#7E5532" stroke-width="10"/>
     <path d="M86 118h70c80 0 100 172 230 172" stroke="#C22B43" stroke-width="22"/></g>`,
  );
}
