import type { PDFPageProxy } from 'pdfjs-dist'
import { layOutPage, type FilledField, type Piece } from './layOutPage'

type Matrix = [number, number, number, number, number, number]

/** The parts of pdf.js's annotation data that are read here. It declares no type for them. */
interface Annotation {
  rect: [number, number, number, number]
  hidden?: boolean
  fieldType?: string
  fieldValue?: string | string[] | null
  checkBox?: boolean
  radioButton?: boolean
  exportValue?: string
  buttonValue?: string
  subtype?: string
  contentsObj?: { str: string }
}

function project([a, b, c, d, e, f]: Matrix, x: number, y: number): [number, number] {
  return [a * x + c * y + e, b * x + d * y + f]
}

function writtenIn(annotation: Annotation): string {
  const { fieldType, fieldValue, exportValue, buttonValue } = annotation
  if (annotation.hidden) return ''
  if (annotation.subtype === 'FreeText') return annotation.contentsObj?.str ?? ''
  if (annotation.checkBox || annotation.radioButton) {
    const isTicked =
      fieldValue && fieldValue !== 'Off' && fieldValue === (exportValue ?? buttonValue)
    return isTicked ? '☒' : '☐'
  }
  return fieldType === 'Tx' || fieldType === 'Ch' ? [fieldValue ?? ''].flat().join(' ') : ''
}

function filledField(annotation: Annotation, upright: Matrix): FilledField {
  const [x1, y1] = project(upright, annotation.rect[0], annotation.rect[1])
  const [x2, y2] = project(upright, annotation.rect[2], annotation.rect[3])
  return {
    text: writtenIn(annotation).trim(),
    left: Math.min(x1, x2),
    right: Math.max(x1, x2),
    top: Math.min(y1, y2),
    bottom: Math.max(y1, y2),
  }
}

/** A page's text, with what was typed or ticked in its form. */
export async function readPage(page: PDFPageProxy): Promise<string> {
  const upright = page.getViewport({ scale: 1 }).transform as Matrix
  const { items } = await page.getTextContent()
  const annotations = (await page.getAnnotations()) as Annotation[]

  const text = items.flatMap((item): Piece[] => {
    if (!('str' in item) || item.str.trim() === '') return []
    const [a, b, c, d, e, f] = item.transform as Matrix
    const [x, y] = project(upright, e, f)
    const [aheadX, aheadY] = project(upright, e + a, f + b)
    // Watermarks and margin stamps run at an angle, and would cut into the lines that they cross.
    if (Math.abs(aheadY - y) > (aheadX - x) / 4) return []
    return [{ text: item.str, x, y, width: item.width, size: Math.hypot(c, d) }]
  })
  const fields = annotations.map((annotation) => filledField(annotation, upright))
  return layOutPage(
    text,
    fields.filter((field) => field.text !== ''),
  )
}
