import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

export type CameraProblem = 'refused' | 'noCamera' | 'insecure' | 'notStored';

export interface CardCameraProps {
  /** Called again and again for as long as a QR code is in view. */
  onRead: (text: string) => void;
  /** Must not change between renders. */
  onProblem: (problem: CameraProblem) => void;
}

/** Asks for the camera as it appears, and fills its parent. No frame reaches the app. */
export function CardCamera({ onRead, onProblem }: CardCameraProps): ReactElement | null {
  const [isAllowed, setAllowed] = useState(false);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onProblem('refused')),
      () => onProblem('noCamera'),
    );
  }, [onProblem]);

  if (!isAllowed) return null;
  return (
    <CameraView
      testID="card-camera"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={() => onProblem('noCamera')}
      style={StyleSheet.absoluteFill}
    />
  );
}
