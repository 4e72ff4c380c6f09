export * from './reps-mentioned';
