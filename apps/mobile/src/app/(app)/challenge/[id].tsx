export { ChallengeScreen as default } from '@/features/community/challenge-screen';
