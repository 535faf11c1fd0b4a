import { keysOf, stageLabels, type Stage } from '../records'

/** The steps of a deal in order. Cancelled is a way out, not a step. */
export const stageSteps: readonly Stage[] = keysOf(stageLabels).filter(
  (stage) => stage !== 'cancelled',
)

export function stagesAhead(stage: Stage): Stage[] {
  return stage === 'cancelled' ? [] : stageSteps.slice(stageSteps.indexOf(stage) + 1)
}

export function hasReached(stage: Stage, step: Stage): boolean {
  return stageSteps.indexOf(stage) >= stageSteps.indexOf(step)
}

export function isActiveStage(stage: Stage): boolean {
  return stage !== 'closed' && stage !== 'cancelled'
}
