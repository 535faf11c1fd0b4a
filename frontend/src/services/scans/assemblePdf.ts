import { html, paperFitting, turnedSize, type ScanPage } from '@deal-workspace/shared'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { fittedSize, JPEG_QUALITY } from '../camera'
import type { Bytes } from '../files'
import { htmlToPdf } from '../printer/htmlToPdf'
import type { AssemblePdf } from './types'

const LONGEST_SIDE = 2000

/** iOS loads no picture by its path, so the photo goes into the HTML itself. */
async function turnedBase64(uri: string, page: ScanPage): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
    .resize(fittedSize(page, LONGEST_SIDE))
    .rotate(90 * page.quarterTurns)
  const image = await context.renderAsync().finally(() => context.release())
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release())
  const file = new File(saved.uri)
  return file.base64().finally(() => file.delete())
}

/** The paper has the photo's shape. A photo a little narrower cannot spill onto a second page. */
async function printPhoto(uri: string, page: ScanPage): Promise<Bytes> {
  const { source } = html`<!doctype html>
    <style>
      @page {
        margin: 0;
      }
      body {
        margin: 0;
      }
      img {
        display: block;
        width: 99%;
        margin: 0 auto;
      }
    </style>
    <img src="data:image/jpeg;base64,${await turnedBase64(uri, page)}" />`
  const { file } = await htmlToPdf(source, paperFitting(turnedSize(page)))
  return file.bytes().finally(() => file.delete())
}

/**
 * Each photo is printed alone, since many at once exhaust the web view's memory. Only the first
 * page of each is taken, since WebKit can add a blank one.
 */
export const assemblePdf: AssemblePdf = async (files, pages, onProgress) => {
  const { PDFDocument } = await import('@cantoo/pdf-lib')
  const pdf = await PDFDocument.create({ updateMetadata: false })
  for (const page of pages) {
    const printed = await PDFDocument.load(await printPhoto(await files.uri(page.fileKey), page))
    const [sheet] = await pdf.copyPages(printed, [0])
    pdf.addPage(sheet)
    onProgress(pdf.getPageCount())
  }
  return (await pdf.save()) as Bytes
}
