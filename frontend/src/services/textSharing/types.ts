export interface TextSharing {
  /** What a button that calls `pass` should say that it does. */
  verb: 'Share' | 'Copy'
  pass(text: string): Promise<unknown>
}
