import { useEffect, useEffectEvent } from 'react';

/** Calls `onFrame` on the JS thread before every frame while the component is mounted. */
export function useAnimationFrames(onFrame: () => void): void {
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    let requestId = requestAnimationFrame(function runFrame() {
      handleFrame();
      requestId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, []);
}
