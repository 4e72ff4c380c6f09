/** Hears the app's other browser tabs, and returns the way to tell them. A phone has none. */
export const linkOtherTabs: <News>(onNews: (news: News) => void) => (news: News) => void =
  () => () => {};
