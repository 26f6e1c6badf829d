export type Lens = 'front' | 'back';

/** A picture as the camera left it, in a temporary file. */
export interface Shot {
  uri: string;
  width: number;
  height: number;
}
