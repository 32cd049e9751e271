/** Both methods return at once and never throw, because the location task calls them. */
export interface CueService {
  speak: (text: string) => void;
  vibrate: () => void;
}
