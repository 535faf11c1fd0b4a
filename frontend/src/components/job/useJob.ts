import { useEffect, useEffectEvent, useState } from 'react'

export interface Progress {
  step: string
  percent: number
}

export interface Job<Result> {
  progress: Progress
  /** Null while the work goes on. */
  end: { result: Result } | { error: unknown } | null
}

type Work<Result> = (report: (step: string, share: number) => void) => Promise<Result>

/** Runs long work from when the component shows. Once it has gone, the work's next report throws. */
export function useJob<Result>(work: Work<Result>): Job<Result> {
  const [step, setStep] = useState('Starting')
  const [percent, setPercent] = useState(0)
  const [end, setEnd] = useState<Job<Result>['end']>(null)
  const start = useEffectEvent(work)

  useEffect(() => {
    let isWanted = true
    start((name, share) => {
      if (!isWanted) throw new Error('Stopped.')
      setStep(name)
      setPercent(Math.floor(share * 100))
    }).then(
      (result) => isWanted && setEnd({ result }),
      (error: unknown) => isWanted && setEnd({ error }),
    )
    return () => {
      isWanted = false
    }
  }, [])

  return { progress: { step, percent }, end }
}
