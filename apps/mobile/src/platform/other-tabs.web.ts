export function linkOtherTabs<News>(onNews: (news: News) => void) {
  const channel = new BroadcastChannel('midfoot');
  channel.onmessage = ({ data }) => onNews(data);
  return (news: News) => channel.postMessage(news);
}
