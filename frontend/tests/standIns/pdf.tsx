import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Component } from 'react'
import { Text } from 'react-native'
import type { PdfProps } from 'react-native-pdf'

async function countPages(uri: string, password = '') {
  const { PDFDocument } = await import('@cantoo/pdf-lib')
  const bytes = new Uint8Array(readFileSync(fileURLToPath(uri)))
  try {
    return (await PDFDocument.load(bytes, { password })).getPageCount()
  } catch (error) {
    const isLocked = /password/i.test((error as Error).message)
    throw new Error(isLocked ? 'Password required or incorrect password.' : 'Load pdf failed.')
  }
}

/** Opens the real file, and says which page it shows: "PDF page 2 of 11". */
class MockPdf extends Component<PdfProps> {
  override state = { page: 0, pageCount: 0 }

  override async componentDidMount() {
    const { source, password, page = 1, onLoadComplete, onError } = this.props
    const { uri } = source as { uri: string }
    try {
      const pageCount = await countPages(uri, password)
      onLoadComplete?.(pageCount, uri, { width: 612, height: 792 })
      this.setPage(page, pageCount)
    } catch (error) {
      onError?.(error as Error)
    }
  }

  setPage(wanted: number, pageCount = this.state.pageCount) {
    const page = Math.min(Math.max(wanted, 1), pageCount)
    this.setState({ page, pageCount })
    this.props.onPageChanged?.(page, pageCount)
  }

  override render() {
    const { page, pageCount } = this.state
    return pageCount > 0 && <Text>{`PDF page ${page} of ${pageCount}`}</Text>
  }
}

jest.mock('react-native-pdf', () => ({ __esModule: true, default: MockPdf }))
