export interface LatLng {
  lat: number;
  lng: number;
}

/** One GPS reading, unfiltered. Null means that the receiver did not report the value. */
export interface Fix extends LatLng {
  timestampMs: number;
  speedKmh: number | null;
  accuracyM: number | null;
  heading: number | null;
}

export interface TrackingOptions {
  /** Text of the ongoing notification that Android requires. iOS shows its own indicator. */
  notification: { title: string; body: string };
  /** Called about once a second, in the background too. The first fix may be a cached, older one. */
  onFix(fix: Fix): void;
}

export interface LocationTracker {
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
}
