import { Camera } from 'expo-camera';

export { CameraView } from 'expo-camera';

/** Asks if it still may; once denied for good, it answers no without a prompt. */
export async function askForCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
