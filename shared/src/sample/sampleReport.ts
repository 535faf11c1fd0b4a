import type { Severity } from '../records'

export const SAMPLE_ADDRESS = '48 Sample Street'

export interface SampleDefect {
  title: string
  severity: Severity
  location: string
  notes: string
}

/** What the sample inspection report says, one defect to a page. */
export const sampleDefects: readonly [SampleDefect, SampleDefect, SampleDefect, SampleDefect] = [
  {
    title: 'Double-tapped breaker',
    severity: 'safety',
    location: 'Garage',
    notes: 'Two circuits share one 20 A breaker in the main panel.',
  },
  {
    title: 'Outlets lack ground-fault protection',
    severity: 'safety',
    location: 'Kitchen',
    notes: 'Both outlets beside the sink failed the test.',
  },
  {
    title: 'Flashing lifted at the chimney',
    severity: 'major',
    location: 'Roof',
    notes: 'The sheathing below it is stained, but dry.',
  },
  {
    title: 'Slow drain',
    severity: 'minor',
    location: 'Upstairs bath',
    notes: 'The basin takes two minutes to empty.',
  },
]
