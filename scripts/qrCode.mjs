import { toQR } from 'toqr';

const MARGIN = 2;
/** Indexed by whether the upper and the lower module are dark; the ink is the light colour. */
const BLOCKS = ['█', '▀', '▄', ' '];

/**
 * @param {string} text
 * @returns {string} A QR code for the terminal, two rows of modules to a line.
 */
export function drawQrCode(text) {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  /** @type {(row: number, column: number) => number} */
  const dark = (row, column) =>
    column >= 0 && column < size ? (modules[row * size + column] ?? 0) : 0;

  const lines = [];
  for (let row = -MARGIN; row < size + MARGIN; row += 2) {
    let line = '';
    for (let column = -MARGIN; column < size + MARGIN; column += 1) {
      line += BLOCKS[dark(row, column) * 2 + dark(row + 1, column)];
    }
    // White on black whatever the terminal's theme: many scanners cannot read an inverted code.
    lines.push(process.stdout.isTTY ? `\x1b[97;40m${line}\x1b[0m` : line);
  }
  return lines.join('\n');
}
