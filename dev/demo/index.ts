export { generateHistory, historyRecords, type History } from './history';
