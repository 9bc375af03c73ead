/** A phone browser's file chooser offers the camera itself. */
export function CameraButton(): null {
  return null;
}
