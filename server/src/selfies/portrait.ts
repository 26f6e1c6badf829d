const SKINS = ['#e8b68f', '#c68b5e', '#f1c9a5', '#8d5a3b', '#d9a273'];
const HAIRS = ['#1f1a17', '#3b2a20', '#14110f', '#5b4636'];
const CLOTHES = ['#f97316', '#1d4ed8', '#0f766e', '#ca8a04', '#7c3aed', '#be123c'];
const WALLS = ['#cfe3f5', '#e7dcc8', '#d5e5d5', '#dcd8ea'];

export interface Sitter {
  /** Picks the colours. The same one always draws the same person. */
  serial: number;
  hair: 'short' | 'beard' | 'long' | 'scarf';
}

const pick = (choices: string[], serial: number): string => choices[serial % choices.length] ?? 'grey';

/** A drawn head and shoulders, as SVG. Each `pose` has its own wall and tilt. */
export function drawPortrait({ serial, hair }: Sitter, pose: number): string {
  const skin = pick(SKINS, serial);
  const clothes = pick(CLOTHES, serial);
  const top = hair === 'scarf' ? pick(CLOTHES, serial + 2) : pick(HAIRS, serial);
  const isCovered = hair === 'long' || hair === 'scarf';
  const shapes = [
    isCovered && `<path d="M62 180a88 100 0 0 1 176 0l10 135H52z" fill="${top}"/>`,
    `<path d="M0 440c0-110 60-140 150-140s150 30 150 140z" fill="${clothes}"/>`,
    hair === 'scarf'
      ? `<ellipse cx="150" cy="285" rx="86" ry="58" fill="${top}"/>`
      : `<rect x="124" y="240" width="52" height="88" rx="26" fill="${skin}"/>`,
    `<ellipse cx="150" cy="186" rx="68" ry="86" fill="${skin}"/>`,
    hair === 'beard' &&
      `<path d="M83 195c22 45 40 22 67 22s45 23 67-22c0 112-134 112-134 0z" fill="${top}"/>`,
    `<path d="M80 180c-14-125 154-125 140 0-12-34-26-48-70-48s-58 14-70 48z" fill="${top}"/>`,
    '<g fill="#1f1a17"><circle cx="123" cy="180" r="6"/><circle cx="177" cy="180" r="6"/></g>',
    '<g fill="none" stroke-width="4" stroke-linecap="round">',
    '<path d="M110 164q13-8 25-2m30 0q12-6 25 2" stroke="#1f1a17"/>',
    '<path d="M150 188l-7 19h11" stroke="#000" opacity=".2"/>',
    `<path d="M131 232q19 ${8 + (pose % 3) * 4} 38 0" stroke="#b4534b"/></g>`,
  ];
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400">' +
    `<rect width="300" height="400" fill="${pick(WALLS, serial + pose)}"/>` +
    `<g transform="rotate(${((serial + pose * 5) % 9) - 4} 150 330)">${shapes.filter(Boolean).join('')}</g></svg>`
  );
}
