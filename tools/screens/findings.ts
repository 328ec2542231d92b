/** What the page reports of itself. */
export interface Findings {
  faults: string[];
  /** Faults, unless their words turn out to be the user's own. */
  doubts: { fault: string; words: string }[];
  text: string;
  isLoading: boolean;
}
