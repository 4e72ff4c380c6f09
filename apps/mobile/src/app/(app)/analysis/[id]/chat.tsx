export { ChatScreen as default } from '@/features/coach/chat/chat-screen';
