export interface Drawing {
  png: Uint8Array;
  width: number;
  height: number;
}
