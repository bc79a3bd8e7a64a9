import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { loadDecoder } from '@/services/scanner.service.web';

import type { CameraProblem, CardCameraProps } from './CardCamera';

/** Leaves a cheap phone time to draw and to take taps between two frames. */
const REST_MS = 60;
const REAR_CAMERA = { video: { facingMode: 'environment', width: 640, height: 480 } };

function problemOf(error: unknown): CameraProblem {
  if (!window.isSecureContext) return 'insecure';
  return error instanceof Error && error.name === 'NotAllowedError' ? 'refused' : 'noCamera';
}

/** Reads until `signal` aborts. Each frame is drawn over the last, and none is kept. */
async function watch(
  video: HTMLVideoElement,
  onRead: CardCameraProps['onRead'],
  signal: AbortSignal,
): Promise<CameraProblem | undefined> {
  const loading = loadDecoder().catch(() => undefined);
  const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
  const release = (): void => stream.getTracks().forEach((track) => track.stop());
  signal.addEventListener('abort', release);
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    const decode = await loading;
    if (!decode) return 'notStored';
    const frame = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
    while (frame && stream.active) {
      const { videoWidth: width, videoHeight: height } = video;
      Object.assign(frame.canvas, { width, height });
      frame.drawImage(video, 0, 0);
      for (const text of await decode(frame.getImageData(0, 0, width, height))) onRead(text);
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
    return 'noCamera';
  } finally {
    release();
  }
}

/** expo-camera's web view reads three frames a second, and gets its decoder from a CDN or Google. */
export function CardCamera({ onRead, onProblem }: CardCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  useEffect(() => {
    if (!video.current) return;
    const watching = new AbortController();
    void watch(video.current, (text) => read(text), watching.signal)
      .catch(problemOf)
      .then((problem) => problem && !watching.signal.aborted && onProblem(problem));
    return () => watching.abort();
  }, [onProblem]);

  return <video ref={video} aria-hidden muted playsInline style={style} />;
}

const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
