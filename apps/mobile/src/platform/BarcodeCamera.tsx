import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

export async function mayUseCamera() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Fills its parent, and reports a box's barcode for every frame that shows one. */
export function BarcodeCamera({ onCode }: { onCode: (code: string) => void }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  );
}
