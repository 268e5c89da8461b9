import { hash } from 'node:crypto';
import sharp from 'sharp';

/** Each shape is centered on the origin and takes its color from `currentColor`. */
const SHAPES = {
  strip: '<path d="M-13 0Q0-9 13 0" fill="none" stroke="currentColor" stroke-width="2.6" stroke-linecap="round"/>',
  leaf: '<path d="M-11 0Q0-10 11 0Q0 8-11 0" fill="currentColor" stroke="#0002" stroke-width=".5"/>',
  cube: '<rect x="-6" y="-5" width="12" height="10" rx="2.5" fill="currentColor" stroke="#0002" stroke-width=".5"/>',
  slice:
    '<ellipse rx="10" ry="8" fill="currentColor" stroke="#0002" stroke-width=".6"/><ellipse rx="5" ry="3.5" fill="#fff4"/>',
};

type DrawingStyle = {
  pattern: RegExp;
  shape: keyof typeof SHAPES;
  pieceCount: number;
  sauce: string;
  colors: string[];
};

const DEFAULT_STYLE: DrawingStyle = {
  pattern: /./,
  shape: 'strip',
  pieceCount: 90,
  sauce: '#8a5a2b',
  colors: ['#b9854a', '#d2a566', '#a06c35', '#e8862e', '#5d9440'],
};

const DRAWING_STYLES: DrawingStyle[] = [
  {
    pattern: /찌개|육개장|탕/,
    shape: 'cube',
    pieceCount: 12,
    sauce: '#cf4a22',
    colors: ['#fbf3df', '#e98a3c', '#6ba043'],
  },
  { pattern: /국/, shape: 'leaf', pieceCount: 14, sauce: '#d9c58d', colors: ['#2f5137', '#456b3c', '#8b5e42'] },
  { pattern: /깍두기/, shape: 'cube', pieceCount: 34, sauce: '#c9361a', colors: ['#ee6b36', '#f28a52', '#e2532a'] },
  {
    pattern: /김치|겉절이|제육|닭갈비/,
    shape: 'leaf',
    pieceCount: 50,
    sauce: '#b92f17',
    colors: ['#dd4a22', '#ea6c35', '#f3b073', '#cf3d1c', '#6f9b3e'],
  },
  {
    pattern: /생채|진미채|오징어|젓/,
    shape: 'strip',
    pieceCount: 90,
    sauce: '#c23a1b',
    colors: ['#e85a2a', '#f08248', '#d9451f'],
  },
  {
    pattern: /콩나물|숙주|도라지/,
    shape: 'strip',
    pieceCount: 90,
    sauce: '#d8c58c',
    colors: ['#faf1d2', '#f3e3ae', '#efcb52', '#faf1d2', '#6ba043'],
  },
  {
    pattern: /나물|오이|깻잎|샐러드/,
    shape: 'leaf',
    pieceCount: 56,
    sauce: '#2f5c2c',
    colors: ['#3f7d3a', '#5c9c48', '#84b85c'],
  },
  {
    pattern: /계란|달걀|전$|동그랑땡/,
    shape: 'slice',
    pieceCount: 13,
    sauce: '#f4efe4',
    colors: ['#f5c945', '#efb63a', '#f8d869'],
  },
  {
    pattern: /조림|갈비|불고기/,
    shape: 'cube',
    pieceCount: 34,
    sauce: '#59331a',
    colors: ['#96582b', '#b47639', '#cf9a52'],
  },
];

const TABLE_COLORS = ['#e9dcc8', '#d9e2dc', '#ecd9d2', '#d8dee8'];
const GOLDEN_ANGLE = 137.5;

/** Spreads `count` elements evenly over a disc, from its edge to its center. */
function drawSpiral(count: number, radius: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt(1 - (index + 1) / count);
    return `<g transform="rotate(${index * GOLDEN_ANGLE}) translate(${distance})">${drawElement(index)}</g>`;
  }).join('');
}

/** Returns an SVG drawing of a bowl from above. The same name always gives the same drawing. */
function drawDish(name: string): string {
  const { shape, pieceCount, sauce, colors } =
    DRAWING_STYLES.find(({ pattern }) => pattern.test(name)) ?? DEFAULT_STYLE;
  const getRandomByte = (index: number): number => hash('sha256', `${name}/${index}`, 'buffer').readUInt8();
  const pieces = drawSpiral(
    pieceCount,
    22,
    (index) =>
      `<g color="${colors[index % colors.length]}" transform="rotate(${getRandomByte(index)})">${SHAPES[shape]}</g>`,
  );
  const sesameSeeds = drawSpiral(
    14,
    11,
    (index) => `<ellipse rx="1" ry=".5" fill="#fff3d6" transform="rotate(${getRandomByte(index)})"/>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="480" height="480">
      <rect x="-50" y="-50" width="100" height="100" fill="${TABLE_COLORS[getRandomByte(0) % TABLE_COLORS.length]}"/>
      <circle cx="1.5" cy="2.5" r="44" fill="#0002"/>
      <circle r="44" fill="#fdfcf9"/>
      <circle r="38" fill="#efebe2"/>
      <circle r="${pieceCount < 20 ? 36 : 27}" fill="${sauce}"/>
      ${pieces}${sesameSeeds}
    </svg>
  `.trim();
}

/** The server blocks sharp's SVG decoder for its whole process, so it is unblocked only for this drawing. */
export async function drawDishPhoto(name: string): Promise<Buffer> {
  const svgDecoder = { operation: ['VipsForeignLoadSvgBuffer'] };
  sharp.unblock(svgDecoder);
  try {
    return await sharp(Buffer.from(drawDish(name)))
      .jpeg()
      .toBuffer();
  } finally {
    sharp.block(svgDecoder);
  }
}
