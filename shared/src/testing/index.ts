export * from './memoryWorkspace'
