/** Text as it stands on the upright page. `y` is its baseline, measured down from the top. */
export interface Piece {
  text: string
  x: number
  y: number
  width: number
  size: number
}

/** The box of a filled form field, measured like a `Piece`. */
export interface FilledField {
  text: string
  left: number
  right: number
  top: number
  bottom: number
}

interface Line {
  y: number
  size: number
  pieces: Piece[]
}

const FIELD_SIZE = 10
// In multiples of the type size.
const SAME_LINE = 0.55
const WORD_GAP = 0.15
const COLUMN_GAP = 1.5

function fieldPiece({ text, left, right, top, bottom }: FilledField): Piece {
  // A one-line field sits on its rule, and a taller one starts at its top.
  const y = bottom - top > FIELD_SIZE * 2.5 ? top + FIELD_SIZE : bottom - FIELD_SIZE / 4
  // Fields often overlap their neighbours by a hair, so each is anchored a little inside its box.
  const inset = Math.min(FIELD_SIZE / 2, (right - left) / 2)
  return { text: ` ${text} `, x: left + inset, y, width: right - left - inset, size: FIELD_SIZE }
}

/** Splits at blanks, so that what was written over a blank can take its place in the sentence. */
function splitAtBlanks(piece: Piece): Piece[] {
  const perCharacter = piece.width / piece.text.length
  return Array.from(piece.text.matchAll(/_{2,}|(?:[^_]|_(?!_))+/g), ({ 0: text, index }) => ({
    ...piece,
    text,
    x: piece.x + index * perCharacter,
    width: text.length * perCharacter,
  }))
}

function intoLines(pieces: Piece[]): Line[] {
  const lines: Line[] = []
  for (const piece of pieces.sort((a, b) => a.y - b.y)) {
    const line = lines.at(-1)
    if (line && piece.y - line.y <= SAME_LINE * Math.min(piece.size, line.size)) {
      line.pieces.push(piece)
    } else {
      lines.push({ y: piece.y, size: piece.size, pieces: [piece] })
    }
  }
  return lines
}

function isFilledBlank(blank: Piece, line: Piece[]): boolean {
  return (
    blank.text.startsWith('__') &&
    line.some(
      ({ text, x, width }) =>
        !text.startsWith('__') && x + width / 2 > blank.x && x + width / 2 < blank.x + blank.width,
    )
  )
}

function writeLine({ pieces }: Line): string {
  let written = ''
  let last: Piece | undefined
  let end = -Infinity
  for (const piece of pieces.sort((a, b) => a.x - b.x)) {
    if (isFilledBlank(piece, pieces)) continue
    // Bold type is sometimes faked by drawing the text twice.
    if (last?.text === piece.text && piece.x - last.x < piece.width / 4) continue
    const gap = (piece.x - end) / piece.size
    if (last) written += gap > COLUMN_GAP ? '\t' : gap > WORD_GAP || gap < -0.5 ? ' ' : ''
    written += piece.text
    end = Math.max(end, piece.x + piece.width)
    last = piece
  }
  return written.replace(/\s+/g, (space) => (space.includes('\t') ? '\t' : ' ')).trim()
}

/** A page in reading order, with its form fields where they stand and a tab at each wide gap. */
export function layOutPage(text: Piece[], fields: FilledField[]): string {
  return intoLines([...text.flatMap(splitAtBlanks), ...fields.map(fieldPiece)])
    .map(writeLine)
    .join('\n')
}
