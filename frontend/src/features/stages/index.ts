export * from './components/CancelDealSheet'
export * from './components/StageChip'
export * from './components/StageStepper'
export * from './components/UnderContractButton'
