/** What the widget shows from a given time on. iOS can store no null in it, so it is all worded. */
export interface WidgetFace {
  fromMs: number;
  /** The weekday, and never "Today": Android may redraw a while after the day has turned. */
  heading: string;
  score: string;
  /** From 0 to 1. */
  scoreShare: number;
  streak: string;
  water: string;
}

/** Today's face, then those for the days ahead if the app is not opened. */
export type WidgetSnapshot = [WidgetFace, ...WidgetFace[]];
