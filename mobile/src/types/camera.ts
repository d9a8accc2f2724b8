export interface Point {
  x: number;
  y: number;
}

/** One code seen in one frame. */
export interface CameraRead {
  text: string;
  /** By expo-camera's names. */
  type: string;
  /** Its corners on the screen. Some decoders give none. */
  corners: Point[];
}

export interface CameraFeedProps {
  isOn: boolean;
  isTorchOn: boolean;
  zoom: number;
  /** Frames are being decoded, or will be within `warmUpMs`. */
  onReady: (warmUpMs: number) => void;
  onRead: (read: CameraRead) => void;
  onFailure: () => void;
}
