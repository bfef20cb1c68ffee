import { startTransition, useEffect, useState } from 'react'

/** Counts from 0 to `last`, a paint at a time, so that a long page is built from the top down. */
export function useStage(last) {
  const [stage, setStage] = useState(0)
  useEffect(() => {
    if (stage < last) startTransition(() => setStage(stage + 1))
  }, [stage, last])
  return stage
}
