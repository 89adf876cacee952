export { formatDateRange } from './dateFormat';
