import {useRef, useState} from 'react';

/** Returns `runAction(action)`, which ignores calls while an action is running, and the state of the last action. */
export function useAsyncAction() {
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState('idle');

  async function runAction(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return {runAction, isRunning: status === 'running', hasFailed: status === 'failed'};
}
